export { ConvertScreen as default } from '@/features/convert/convert-screen';
