export { SentFilesScreen as default } from '@/features/privacy/sent-files-screen';
