const required = 'Ce champ est obligatoire.';
const invalid = 'Cette valeur n’est pas valide.';

export const problems = {
  'any.required': required,
  'any.only': 'Faites un choix.',
  'any.invalid': invalid,
  'object.base': required,
  'string.base': required,
  'string.empty': required,
  'string.min': 'Au moins {#limit} caractères.',
  'string.max': 'Au plus {#limit} caractères.',
  'string.length': 'Exactement {#limit} caractères.',
  'string.email': 'Saisissez une adresse comme ana@example.com.',
  'string.pattern.base': invalid,
  'text.offensive': 'D’autres liront ce texte : retirez « {#word} ».',
  'number.base': 'Saisissez un nombre.',
  'number.unsafe': 'Ce nombre est trop grand.',
  'number.integer': 'Saisissez un nombre entier.',
  'number.min': 'Saisissez {#limit} ou plus.',
  'number.max': 'Saisissez {#limit} ou moins.',
  'array.min': 'Ajoutez-en au moins {#limit}.',
  'array.max': 'Ajoutez-en au plus {#limit}.',
  'money.empty': required,
  'money.notANumber': 'Saisissez le montant en chiffres, par exemple 25.',
  'money.negative': 'Le montant ne peut pas être négatif.',
  'money.zero': 'Le montant doit être supérieur à zéro.',
  'money.otherCurrency': 'Ce montant est dans une autre devise.',
  'money.tooManyDecimals': 'Trop de décimales pour cette devise.',
  'money.ambiguous':
    'Milliers ou décimales ? Retirez le séparateur de milliers.',
  'money.tooLarge': 'Ce montant est trop élevé.',
};
