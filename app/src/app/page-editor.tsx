export { PageEditorScreen as default } from '@/features/scanner/page-editor-screen';
