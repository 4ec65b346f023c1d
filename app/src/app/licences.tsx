export { LicencesScreen as default } from '@/features/settings/licences-screen';
