export { ShipmentsScreen as default } from '@/screens/shipments/ShipmentsScreen';
