export { ReturnsScreen as default } from '@/components/returns/ReturnsScreen';
