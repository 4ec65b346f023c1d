export { CompressScreen as default } from '@/features/compress/compress-screen';
