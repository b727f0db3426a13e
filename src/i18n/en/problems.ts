const required = 'Fill this in.';
const invalid = 'This is not valid here.';

export const problems = {
  'any.required': required,
  'any.only': 'Choose one.',
  'any.invalid': invalid,
  'object.base': required,
  'string.base': required,
  'string.empty': required,
  'string.min': 'Use at least {#limit} characters.',
  'string.max': 'Use at most {#limit} characters.',
  'string.length': 'Use exactly {#limit} characters.',
  'string.email': 'Enter an address such as ana@example.com.',
  'string.pattern.base': invalid,
  'text.offensive': 'Others will read this, so leave out “{#word}”.',
  'number.base': 'Enter a number.',
  'number.unsafe': 'That number is too large.',
  'number.integer': 'Enter a whole number.',
  'number.min': 'Enter {#limit} or more.',
  'number.max': 'Enter {#limit} or less.',
  'array.min': 'Add at least {#limit}.',
  'array.max': 'Add at most {#limit}.',
  'money.empty': required,
  'money.notANumber': 'Enter the amount in digits, such as 25.',
  'money.negative': 'The amount cannot be negative.',
  'money.zero': 'The amount must be more than zero.',
  'money.otherCurrency': 'That is in another currency.',
  'money.tooManyDecimals': 'That has more decimals than this currency allows.',
  'money.ambiguous':
    'That could be thousands or decimals. Leave out the thousands separator.',
  'money.tooLarge': 'That amount is too large.',
};
