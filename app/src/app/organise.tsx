export { OrganiseScreen as default } from '@/features/organise/organise-screen';
