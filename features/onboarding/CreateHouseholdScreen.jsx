import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { mixed, object } from 'yup';

import Button from '../../components/phone/Button';
import Field from '../../components/phone/Field';
import FormError from '../../components/phone/FormError';
import FormField from '../../components/phone/FormField';
import FormTextField from '../../components/phone/FormTextField';
import IconButton from '../../components/phone/IconButton';
import OptionSheet from '../../components/phone/OptionSheet';
import ScreenTitle from '../../components/phone/ScreenTitle';
import SegmentedControl from '../../components/phone/SegmentedControl';
import SelectField from '../../components/phone/SelectField';
import StackScreen from '../../components/phone/StackScreen';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { nameSchema } from '../../utils/fieldSchemas';
import { useSignOut } from '../account/useSignOut';
import CitySheet from '../settings/CitySheet';
import { CLOCK_FORMAT_OPTIONS, formatTimeZone, UNIT_OPTIONS } from '../settings/householdForm';
import TimeZoneSheet from '../settings/TimeZoneSheet';
import { getDeviceSettings } from './getDeviceSettings';
import { useCreateHousehold } from './useCreateHousehold';

const householdSchema = object({ name: nameSchema, city: mixed().required('Choose your town or city.') });

const ACCOUNT_OPTIONS = [
    { value: 'signOut', label: 'Sign out', icon: 'log-out' },
    { value: 'delete', label: 'Delete account', icon: 'trash-2', isDestructive: true },
];

export default function CreateHouseholdScreen() {
    const form = useForm({
        resolver: yupResolver(householdSchema),
        defaultValues: { name: '', city: null, ...getDeviceSettings() },
    });
    const { control } = form;
    const { errors, touchedFields, isSubmitting } = form.formState;
    const [city, timezone] = useWatch({ control, name: ['city', 'timezone'] });
    const [openSheet, setOpenSheet] = useState(null);
    const { data: account } = useAccount();
    const isLargeText = useIsLargeText();
    const signOut = useSignOut();
    const handleSubmit = useFormSubmit(form, useCreateHousehold().mutateAsync);
    const closeSheet = () => setOpenSheet(null);

    function handleSelectCity(selectedCity) {
        form.setValue('city', selectedCity, { shouldValidate: true });
        if (!touchedFields.timezone) form.setValue('timezone', selectedCity.timezone, { shouldValidate: true });
    }

    const footer = (
        <>
            <FormError control={control} />
            <Button label="Create household" isLoading={isSubmitting} onPress={handleSubmit} />
        </>
    );
    const accountButton = <IconButton icon="user" label="Account" onPress={() => setOpenSheet('account')} />;

    return (
        <StackScreen navigation="none" action={accountButton} footer={footer}>
            <ScreenTitle eyebrow="Step 1 of 2" title="Your household" />
            <FormTextField
                control={control}
                name="name"
                label="Household name"
                icon="home"
                placeholder="The Parkers"
                autoCapitalize="words"
                returnKeyType="next"
                onSubmitEditing={() => !city && setOpenSheet('city')}
            />
            <Field label="Town or city" error={errors.city?.message}>
                <SelectField
                    label="Town or city"
                    icon="map-pin"
                    text={city && `${city.name}, ${city.country}`}
                    placeholder="For the weather"
                    onPress={() => setOpenSheet('city')}
                />
            </Field>
            <Field label="Time zone" error={errors.timezone?.message}>
                <SelectField
                    label="Time zone"
                    icon="globe"
                    text={formatTimeZone(timezone)}
                    onPress={() => setOpenSheet('timeZone')}
                />
            </Field>
            <View style={[styles.formats, !isLargeText && styles.row]}>
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="units"
                    label="Temperature"
                    options={UNIT_OPTIONS}
                    style={!isLargeText && styles.units}
                />
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="clock_format"
                    label="Clock"
                    options={CLOCK_FORMAT_OPTIONS}
                    style={!isLargeText && styles.clock}
                />
            </View>
            <Button label="Join with an invitation" variant="text" onPress={() => router.push('/join')} />
            {openSheet === 'account' && (
                <OptionSheet
                    title="Account"
                    message={account?.email}
                    options={ACCOUNT_OPTIONS}
                    onSelect={(action) => (action === 'signOut' ? signOut.mutate() : router.push('/delete-account'))}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'city' && <CitySheet onSelect={handleSelectCity} onClose={closeSheet} />}
            {openSheet === 'timeZone' && (
                <TimeZoneSheet
                    value={timezone}
                    onSelect={(zone) => form.setValue('timezone', zone, { shouldTouch: true, shouldValidate: true })}
                    onClose={closeSheet}
                />
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    formats: { gap: SPACING.md },
    row: { flexDirection: 'row' },
    units: { flex: 2 },
    clock: { flex: 3 },
});
