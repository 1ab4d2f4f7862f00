export { FaqScreen as default } from '@/screens/legal/LegalScreens';
