rules_version = '2';

// The ranges repeat those of src/modules/records, and __tests__/rules checks that both agree.
// Reading a missing field is an error, which denies the request, so every checked field is required.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getUserPath(uid) {
      return /databases/$(database)/documents/users/$(uid);
    }

    function isIntBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isTimestamp(value) {
      return isIntBetween(value, 0, 9007199254740991);
    }

    function isPositiveAmount(value) {
      return isIntBetween(value, 1, 99999999999);
    }

    function isReserveAmount(value) {
      return isIntBetween(value, 0, 99999999999);
    }

    function isTaxRate(value) {
      return isIntBetween(value, 0, 6000);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,100}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isMonth(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // A pattern counts code points, as the app does, so an emoji is one character.
    function isName(value) {
      return value.matches('(?s).{1,40}');
    }

    function isNote(value) {
      return value.matches('(?s).{0,200}');
    }

    function isStyleKey(value) {
      return value.matches('[a-z-]{1,40}');
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'createdAt', 'updatedAt', 'deletedAt', 'revision']));
    }

    function isSettingValue(id, value) {
      return id == 'currency' ? value.matches('[A-Z]{3}')
        : id == 'openingBalanceMinor' ? isIntBetween(value, -99999999999, 99999999999)
        : id == 'onboardingDate' ? value == null || isDate(value)
        : id == 'taxRateBps' ? isTaxRate(value)
        : id == 'taxYearStartMonth' ? value == null || isIntBetween(value, 1, 12)
        : id == 'emergencyGoalMinor' ? value == null || isPositiveAmount(value)
        : id == 'emergencyShareBps' ? isIntBetween(value, 100, 10000)
        : id in ['smartTax', 'billReminders', 'eveningRecap'] && value is bool;
    }

    function isSetting(data) {
      return hasOnlyFields(data, ['value']) && isSettingValue(data.id, data.value);
    }

    function isStream(data) {
      return hasOnlyFields(data, ['name', 'icon', 'hourlyRateMinor', 'taxRateBps', 'isArchived'])
        && isName(data.name)
        && isStyleKey(data.icon)
        && (data.hourlyRateMinor == null || isPositiveAmount(data.hourlyRateMinor))
        && (data.taxRateBps == null || isTaxRate(data.taxRateBps))
        && data.isArchived is bool;
    }

    function isCategory(data) {
      return hasOnlyFields(data, ['name', 'icon', 'color'])
        && (data.name == null || isName(data.name))
        && isStyleKey(data.icon)
        && isStyleKey(data.color);
    }

    function isBill(data) {
      return hasOnlyFields(data, ['name', 'amountMinor', 'dueDate', 'firstMonth', 'anchorDay', 'repeat', 'categoryId'])
        && isName(data.name)
        && isPositiveAmount(data.amountMinor)
        && isDate(data.dueDate)
        && isMonth(data.firstMonth)
        && isIntBetween(data.anchorDay, 1, 31)
        && data.repeat in ['none', 'monthly']
        && isOptionalId(data.categoryId);
    }

    function isExpectedPayment(data) {
      return hasOnlyFields(data, ['amountMinor', 'date', 'streamId', 'note'])
        && isPositiveAmount(data.amountMinor)
        && isDate(data.date)
        && isOptionalId(data.streamId)
        && isNote(data.note);
    }

    function isRelease(data) {
      return hasOnlyFields(data, ['kind', 'amountMinor', 'date', 'note', 'affectsBalance'])
        && data.kind in ['tax', 'emergency']
        && isPositiveAmount(data.amountMinor)
        && isDate(data.date)
        && isNote(data.note)
        && data.affectsBalance is bool;
    }

    function isAdjustment(data) {
      return hasOnlyFields(data, ['target', 'amountMinor', 'date'])
        && data.target in ['balance', 'tax', 'emergency']
        && isIntBetween(data.amountMinor, -1000000000000000, 1000000000000000)
        && isDate(data.date);
    }

    function isEntry(data) {
      return hasOnlyFields(data, [
          'type', 'amountMinor', 'date', 'note', 'streamId', 'categoryId', 'hoursHundredths',
          'taxRateSource', 'taxRateBps', 'emergencyShareBps', 'taxReservedMinor',
          'emergencyReservedMinor', 'affectsBalance', 'billId', 'billMonth'
        ])
        && data.type in ['payment', 'expense']
        && isPositiveAmount(data.amountMinor)
        && isDate(data.date)
        && isNote(data.note)
        && isOptionalId(data.streamId)
        && isOptionalId(data.categoryId)
        && (data.hoursHundredths == null || isIntBetween(data.hoursHundredths, 25, 2400))
        && data.taxRateSource in ['manual', 'smart', 'stream', 'exempt', null]
        && isTaxRate(data.taxRateBps)
        && isIntBetween(data.emergencyShareBps, 0, 10000)
        && isReserveAmount(data.taxReservedMinor)
        && isReserveAmount(data.emergencyReservedMinor)
        && data.affectsBalance is bool
        && isOptionalId(data.billId)
        && (data.billMonth == null || isMonth(data.billMonth));
    }

    function hasValidFields(collection, data) {
      return collection == 'entries' ? isEntry(data)
        : collection == 'settings' ? isSetting(data)
        : collection == 'streams' ? isStream(data)
        : collection == 'categories' ? isCategory(data)
        : collection == 'bills' ? isBill(data)
        : collection == 'expectedPayments' ? isExpectedPayment(data)
        : collection == 'releases' ? isRelease(data)
        : collection == 'adjustments' && isAdjustment(data);
    }

    function hasValidMetadata(id, data) {
      return data.id == id
        && isId(id)
        && isTimestamp(data.createdAt)
        && isTimestamp(data.updatedAt)
        && (data.deletedAt == null || isTimestamp(data.deletedAt));
    }

    // The same commit must increment the user's revision to `revision`, so no write can land behind
    // another device's cursor. The lookup fails for a deleted account whose ID token is still valid.
    function isNextRevision(uid, revision) {
      return revision is int
        && revision == get(getUserPath(uid)).data.revision + 1
        && revision == getAfter(getUserPath(uid)).data.revision;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['revision'])
        && request.resource.data.revision is int
        && request.resource.data.revision == resource.data.revision + 1;

      // No rule allows a delete: a record is deleted by a tombstone.
      match /{collection}/{id} {
        allow read: if isOwner(uid) && collection in [
          'settings', 'streams', 'categories', 'bills', 'expectedPayments', 'releases',
          'adjustments', 'entries'
        ];
        allow create, update: if isOwner(uid)
          && hasValidMetadata(id, request.resource.data)
          && hasValidFields(collection, request.resource.data)
          && isNextRevision(uid, request.resource.data.revision);
      }
    }

    match /smartTaxRates/{currency} {
      allow read: if request.auth != null && get(getUserPath(request.auth.uid)).data.isPremium == true;
    }
  }
}
