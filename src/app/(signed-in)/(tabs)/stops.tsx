export { StopsScreen as default } from '@/screens/stops/StopsScreen';
