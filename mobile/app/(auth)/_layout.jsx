export { default } from '../../components/app/AppStack';
