import { useCurrencyChoice } from '../hooks/useCurrencyChoice';
import { PlaceSection } from './PlaceSection';
import { PricesSection } from './PricesSection';

/** Together, because where the car stands suggests its currency. */
export function PlaceAndPrices() {
  const currency = useCurrencyChoice();
  return (
    <>
      <PlaceSection onPinned={currency.suggestFor} />
      <PricesSection currency={currency} />
    </>
  );
}
