export { RectifyScreen as default } from '@/components/rectification/RectifyScreen';
