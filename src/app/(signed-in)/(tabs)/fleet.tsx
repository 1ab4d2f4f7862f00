export { FleetScreen as default } from '@/screens/fleet/FleetScreen';
