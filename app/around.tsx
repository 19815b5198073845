export { AroundScreen as default } from '@/components/forecast/AroundScreen';
