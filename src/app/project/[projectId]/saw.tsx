export { SawScreen as default } from '@/components/saw/SawScreen';
