import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/contexts/services';
import type { Services } from '@/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
