import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import EmojiImage from '../../components/EmojiImage';
import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import CodeInput from '../../components/phone/CodeInput';
import EmptyState from '../../components/phone/EmptyState';
import FormError from '../../components/phone/FormError';
import FormField from '../../components/phone/FormField';
import FormTextField from '../../components/phone/FormTextField';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { MAX_TVS, PAIRING_CODE_LENGTH } from '../../constants/limits';
import { COLORS } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { playSuccessHaptic } from '../../services/haptics';
import { navigateBack } from '../../services/navigation';
import { nameSchema } from '../../utils/fieldSchemas';
import QrScannerSheet from './QrScannerSheet';
import { usePairTv, useTvDevices } from './useTvDevices';

const pairingSchema = object({
    code: string().length(PAIRING_CODE_LENGTH, `Enter all ${PAIRING_CODE_LENGTH} characters shown on the TV.`),
    name: nameSchema,
});

const SUGGESTED_NAMES = ['Living room TV', 'Kitchen TV', 'Bedroom TV', 'Playroom TV'];

/** A code from a link only fills the field: pairing shares the household, so it always takes a press. */
export default function PairTvForm({ initialCode }) {
    const { data: devices = [] } = useTvDevices();
    const suggestedName = SUGGESTED_NAMES.find((name) => devices.every((device) => device.name !== name)) ?? '';
    const form = useForm({
        resolver: yupResolver(pairingSchema),
        defaultValues: { code: initialCode, name: suggestedName },
    });
    const { control } = form;
    const { isSubmitting } = form.formState;
    const [isScannerOpen, setIsScannerOpen] = useState(false);
    const pairTv = usePairTv();

    const handleSubmit = useFormSubmit(form, async (values) => {
        await pairTv.mutateAsync(values);
        playSuccessHaptic();
    });

    function handleScan(code) {
        playSuccessHaptic();
        setIsScannerOpen(false);
        form.setValue('code', code, { shouldValidate: true });
    }

    if (pairTv.isSuccess) {
        return (
            <StackScreen navigation="none" footer={<Button label="Done" onPress={navigateBack} />}>
                <EmptyState
                    emoji="🎉"
                    title="TV paired"
                    message={`Your family will appear on ${pairTv.data.name} in a moment.`}
                />
            </StackScreen>
        );
    }

    const isFull = devices.length >= MAX_TVS && !isSubmitting;
    const footer = (
        <>
            <FormError control={control} />
            {isFull && <Banner tone="warning" message={`A household has room for ${MAX_TVS} TVs. Remove one first.`} />}
            <Button label="Pair TV" isLoading={isSubmitting} isDisabled={isFull} onPress={handleSubmit} />
        </>
    );
    return (
        <StackScreen title="Pair a TV" footer={footer}>
            <EmojiImage emoji="📺" size={88} style={styles.picture} />
            <ThemedText color={COLORS.textSecondary} align="center">
                {initialCode
                    ? 'Check that this is the code on your own TV. It will show your routines, calendar and photos.'
                    : 'Open Starnest on your TV, then scan the square or type the code beside it.'}
            </ThemedText>
            <FormField
                as={CodeInput}
                control={control}
                name="code"
                label="Code on the TV"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('name')}
            />
            <Button label="Scan the code" icon="maximize" variant="secondary" onPress={() => setIsScannerOpen(true)} />
            <FormTextField
                control={control}
                name="name"
                label="TV name"
                icon="tv"
                returnKeyType="done"
                onSubmitEditing={handleSubmit}
            />
            {isScannerOpen && <QrScannerSheet onScan={handleScan} onClose={() => setIsScannerOpen(false)} />}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    picture: { alignSelf: 'center' },
});
