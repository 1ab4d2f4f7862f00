export { PlainStackLayout as default } from '@/screens/root/PlainStackLayout';
