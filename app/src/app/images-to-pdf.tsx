export { ImagesToPdfScreen as default } from '@/features/images-to-pdf/images-to-pdf-screen';
