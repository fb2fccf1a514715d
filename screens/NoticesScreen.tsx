import type { ReactElement } from 'react';
import { View } from 'react-native';

import notices from '@/assets/notices.json';
import { LicenseSheet } from '@/components/about/LicenseSheet';
import { BackBar } from '@/components/layout/BackBar';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSheet } from '@/hooks/useSheet';

export function NoticesScreen(): ReactElement {
  const { openSheet } = useSheet();
  return (
    <Screen>
      <BackBar />
      <RecordList
        items={notices}
        header={
          <View className="pb-4">
            <ScreenTitle
              title="Third-party notices"
              subtitle="The data, fonts and software in Dittoday"
            />
          </View>
        }
        renderItem={({ id, license, text }) => (
          <CardGroup>
            <Row
              title={id}
              subtitle={license}
              onPress={() => openSheet(<LicenseSheet title={id} text={text} />)}
            />
          </CardGroup>
        )}
      />
    </Screen>
  );
}
