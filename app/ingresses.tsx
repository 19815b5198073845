export { IngressesScreen as default } from '@/components/returns/IngressesScreen';
