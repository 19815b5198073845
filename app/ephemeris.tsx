export { EphemerisScreen as default } from '@/components/ephemeris/EphemerisScreen';
