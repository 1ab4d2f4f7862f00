export { VehicleChangeScreen as default } from '@/screens/vehicle-change/VehicleChangeScreen';
