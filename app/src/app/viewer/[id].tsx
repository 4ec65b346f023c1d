export { ViewerRoute as default } from '@/features/reader/viewer-route';
