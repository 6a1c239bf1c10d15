export { default } from '../../../components/slash/MySlashesScreen';
