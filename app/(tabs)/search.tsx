export { SearchScreen as default } from '@/components/dictionary/SearchScreen';
