export { default, TAB_STACK_SETTINGS as unstable_settings } from '../../components/app/AppStack';
