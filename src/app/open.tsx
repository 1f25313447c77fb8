export { OpenFileScreen as default } from '@/components/transfer/OpenFileScreen';
