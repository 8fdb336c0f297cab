import { View } from 'react-native';

import { ListScreen, RowGroup, SectionHeader } from '../../../components';
import { ReportFooter } from './ReportFooter';
import { ReportHeader } from './ReportHeader';
import { ReportItem } from './ReportItem';

function renderRoom({ item: room }) {
  return (
    <View className="mb-2.5 gap-2.5">
      <SectionHeader title={room.name} />
      {room.items.length > 0 && (
        <RowGroup>
          {room.items.map((item, index) => (
            <ReportItem key={index} item={item} photos={room.photos} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

/** Shows signed content, read-only, below `children`: what is read here is what the PDF prints. */
export function ReportScreen({ content, children, ...screenProps }) {
  return (
    <ListScreen
      overlap
      {...screenProps}
      header={
        <>
          {children}
          <ReportHeader content={content} />
        </>
      }
      data={content.rooms}
      renderItem={renderRoom}
      ListFooterComponent={<ReportFooter content={content} />}
    />
  );
}
