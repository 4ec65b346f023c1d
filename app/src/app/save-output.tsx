export { SaveOutputScreen as default } from '@/features/save/save-output-screen';
