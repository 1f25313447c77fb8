export { SawProgramsScreen as default } from '@/components/saw/SawProgramsScreen';
