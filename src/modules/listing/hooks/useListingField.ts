import { useController } from 'react-hook-form';
import type { ListingForm } from '@domain/listing/form';

/** One field of the editor, as the props that a control takes. */
export function useListingField<Name extends keyof ListingForm>(
  name: Name,
  /** Fields that it shows or hides, whose errors follow it. */
  deps?: (keyof ListingForm)[],
) {
  const { field, fieldState } = useController<ListingForm, Name>({
    name,
    rules: { deps },
  });
  return {
    value: field.value as ListingForm[Name],
    onChange: (value: ListingForm[Name]) => field.onChange(value),
    error: fieldState.error?.message,
  };
}
