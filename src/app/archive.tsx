export { ArchiveScreen as default } from '@/components/home/ArchiveScreen';
