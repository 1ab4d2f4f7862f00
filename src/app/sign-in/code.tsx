export { CodeScreen as default } from '@/screens/sign-in/CodeScreen';
