import { useTranslation } from 'react-i18next';
import type { InputOf } from '@domain/api';
import type { DeskActionName, DeskInputs } from '@domain/api/support';
import { reasonForm } from '@domain/schemas/support';
import { FormTextField } from '@/components/Field/TextField';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';

export type Wording = DeskActionName | 'waiveClaim' | 'closeTripCase';

export type DeskStep<Name extends DeskActionName> = {
  action: Name;
  input: Omit<DeskInputs[Name], 'amount'>;
  /** Where the action's own words would mislead. */
  wording?: Wording;
  /** The sum at stake, which the sheet names. */
  money?: { amount: number; currency: string };
  /** What the fields start with. An `amount` asks for one, up to `money`. */
  initial?: Partial<Typed>;
  onDone?(): void;
};

type Typed = { reason: string; amount?: string };

type Props<Name extends DeskActionName> = DeskStep<Name> & {
  wording: Wording;
  isGrave: boolean;
  onClose(): void;
};

export function ReasonSheet<Name extends DeskActionName>(props: Props<Name>) {
  const { wording, money, initial, isGrave, onClose, onDone } = props;
  const action: DeskActionName = props.action;
  const input: object = props.input;
  const { t } = useTranslation('support');
  const format = useFormat();
  const most = initial?.amount === undefined ? undefined : money;
  const [subjectId] = Object.values(input);
  const { control, handleSubmit, dropDraft } = useDraftForm<
    Typed,
    { reason: string; amount?: number }
  >(reasonForm(most), {
    key: `desk.${action}.${subjectId}`,
    initial: { reason: '', ...initial },
  });
  const { run, busy, refusal } = useAction(`desk.${action}`);
  const send = handleSubmit(async given => {
    if (
      (await run({ ...input, ...given } as InputOf<`desk.${DeskActionName}`>))
        .ok
    ) {
      onClose();
      dropDraft();
      toast(t(`actions.${wording}.done`));
      onDone?.();
    }
  });
  const amount = money && format.money(money.amount, money.currency);
  return (
    <ConfirmSheet
      title={t(`actions.${wording}.confirm`)}
      text={t(`actions.${wording}.effect`, { amount })}
      confirm={{
        kind: isGrave ? 'danger' : 'primary',
        label: t(`actions.${wording}.confirm`),
        busy,
        onPress: send,
      }}
      refusal={refusal}
      onClose={onClose}
    >
      {most && (
        <FormTextField
          control={control}
          name="amount"
          label={t('reason.amount', { currency: most.currency })}
          keyboardType="decimal-pad"
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t(action === 'closeCase' ? 'reason.answer' : 'reason.label')}
        hint={t('reason.hint')}
        multiline
      />
    </ConfirmSheet>
  );
}
