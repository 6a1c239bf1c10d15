export { default } from '../../../components/slash/CampaignScreen';
