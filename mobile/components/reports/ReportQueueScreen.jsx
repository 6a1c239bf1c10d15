import { useState } from 'react';

import QueueScreen from '../queues/QueueScreen';
import ReportCard from './ReportCard';
import ReportDecisionSheet from './ReportDecisionSheet';

export default function ReportQueueScreen() {
  const [selectedReport, setSelectedReport] = useState(null);
  const renderReport = ({ item }) => (
    <ReportCard report={item} onDecide={() => setSelectedReport(item)} />
  );

  return (
    <QueueScreen name="reports" renderItem={renderReport}>
      {selectedReport && (
        <ReportDecisionSheet report={selectedReport} onClose={() => setSelectedReport(null)} />
      )}
    </QueueScreen>
  );
}
