export { FilesScreen as default } from '@/features/library/files-screen';
