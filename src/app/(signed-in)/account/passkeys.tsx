export { PasskeysScreen as default } from '@/screens/settings/PasskeysScreen';
