import { Loaded } from '@/components/Loaded/Loaded';
import { GreenPage } from '@/components/Page/GreenPage';
import { Agenda } from '../components/Agenda';
import { Greeting } from '../components/Greeting';
import { Invitation } from '../components/Invitation';
import { MoneyTiles } from '../components/MoneyTiles';
import { ListCarButton, YourCars } from '../components/YourCars';
import { useDashboard } from '../hooks/useDashboard';

export function HostingScreen() {
  const source = useDashboard();
  const isNew = source.data?.cars.length === 0 && !source.data.balance;
  return (
    <GreenPage
      root
      hero={<Greeting dashboard={source.data} />}
      footer={isNew && <ListCarButton kind="primary" />}
    >
      <Loaded source={source}>
        {dashboard =>
          isNew ? (
            <Invitation />
          ) : (
            <>
              <Agenda dashboard={dashboard} />
              <MoneyTiles dashboard={dashboard} />
              <YourCars cars={dashboard.cars} />
            </>
          )
        }
      </Loaded>
    </GreenPage>
  );
}
