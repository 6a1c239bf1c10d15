export { default } from '../../../components/slash/SlashOffersScreen';
