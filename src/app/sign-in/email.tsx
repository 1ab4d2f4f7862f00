export { EmailScreen as default } from '@/screens/sign-in/EmailScreen';
