import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListingForm } from '@domain/listing/form';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PlainPage } from '@/components/Page/PlainPage';
import type { ScreenProps } from '@/navigation/routes';
import { AboutSection } from '../components/AboutSection';
import { AccessSection } from '../components/AccessSection';
import { AvailabilitySection } from '../components/AvailabilitySection';
import { BookingSection } from '../components/BookingSection';
import { CarSection } from '../components/CarSection';
import { DiscardButton } from '../components/DiscardButton';
import { EditorFooter } from '../components/EditorFooter';
import { EditorNotices } from '../components/EditorNotices';
import { PublishedListing } from '../components/KeptTermsNotice';
import { ManageSection } from '../components/ManageSection';
import { PhotosSection } from '../components/PhotosSection';
import { PlaceAndPrices } from '../components/PlaceAndPrices';
import { FieldViews } from '../hooks/useFieldFinder';
import { useListingEditor } from '../hooks/useListingEditor';
import { useStartingForm, type EditorSubject } from '../hooks/useStartingForm';

type Props = { title: string; subject: EditorSubject; start: ListingForm };

function Editor({ title, subject, start }: Props) {
  const { car, form, finder, ...editor } = useListingEditor(subject, start);
  return (
    <FormProvider {...form}>
      <PlainPage
        title={title}
        scrollRef={finder.scrollRef}
        actions={
          editor.isChanged && <DiscardButton onDiscard={editor.discard} />
        }
        footer={<EditorFooter {...editor} isNew={!subject.vehicleId} />}
      >
        <FieldViews value={finder.views}>
          <PublishedListing value={car && { car, form: start }}>
            <View ref={finder.formRef} collapsable={false} style={styles.form}>
              <EditorNotices
                subject={subject}
                car={car}
                isRestored={editor.isRestored}
              />
              <PhotosSection />
              <CarSection />
              <PlaceAndPrices />
              <BookingSection />
              <AccessSection />
              <AboutSection />
              <AvailabilitySection car={car} />
              {car && <ManageSection car={car} onDeleted={editor.discard} />}
            </View>
          </PublishedListing>
        </FieldViews>
      </PlainPage>
    </FormProvider>
  );
}

function EditorPage({ subject }: Pick<Props, 'subject'>) {
  const { t } = useTranslation('listing');
  const title = t(subject.vehicleId ? 'editor.edit' : 'editor.new');
  return (
    <LoadedPage title={title} source={useStartingForm(subject)}>
      {start => <Editor title={title} subject={subject} start={start} />}
    </LoadedPage>
  );
}

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const subject = route.params ?? {};
  // A link can point an open editor at another car, which needs its own form.
  return <EditorPage key={JSON.stringify(subject)} subject={subject} />;
}

const styles = StyleSheet.create({ form: { gap: 24 } });
