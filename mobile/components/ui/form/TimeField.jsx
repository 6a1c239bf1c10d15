import DateField from './DateField';

/** The value has the 24-hour format 'HH:mm'. */
export default function TimeField(props) {
  return <DateField mode="time" {...props} />;
}
