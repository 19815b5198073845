export { ShelfScreen as default } from '@/components/dictionary/ShelfScreen';
