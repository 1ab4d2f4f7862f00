export { ShipmentDetailScreen as default } from '@/screens/shipment-detail/ShipmentDetailScreen';
