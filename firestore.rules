rules_version = '2';

// Anything not matched below is denied, including signInCodes, signInLimits and deletedAccounts.
// Reading a missing key is an error, which denies, so hasOnly() plus the checks on each field
// also make every listed field required.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isVerified() {
      return request.auth != null && request.auth.token.email_verified == true;
    }

    function isUser(userId) {
      return isVerified() && request.auth.uid == userId;
    }

    // An ID token outlives its deleted user by up to an hour.
    function canWriteAs(userId) {
      return isUser(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function hasEditorRole() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data.isEditor == true;
    }

    // Values

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,200}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTextList(value, maxCount, maxTotalLength) {
      return value is list && value.size() <= maxCount && value.join('').size() <= maxTotalLength;
    }

    function getCategories() {
      return ['potting', 'cueball', 'safety', 'breakbuilding', 'longgame'];
    }

    // Synced rows

    // An id with an underscore is derived (see getScopedId) and reserved for the user it names.
    function isIdAvailable(id) {
      return !id.matches('.*_.*') || id.split('_')[0] == request.auth.uid;
    }

    // A push reads the document first, so a missing one is readable.
    function canGetRow(id) {
      return resource == null ? isVerified() && isIdAvailable(id) : isUser(resource.data.userId);
    }

    function canListRows() {
      return isUser(resource.data.userId);
    }

    function isNewVersion(data) {
      return data.updatedAt is timestamp
        && data.syncedAt == request.time
        && (resource == null || data.updatedAt > resource.data.updatedAt);
    }

    function canWriteRow(id) {
      return canWriteAs(request.resource.data.userId)
        && (resource == null ? isId(id) && isIdAvailable(id) : isUser(resource.data.userId))
        && isNewVersion(request.resource.data);
    }

    function isTombstone(data) {
      return data.isDeleted == true
        && data.keys().hasOnly(['userId', 'updatedAt', 'syncedAt', 'isDeleted']);
    }

    function isRowOf(data, fields) {
      return data.isDeleted == false
        && data.createdAt is timestamp
        && data.keys().hasOnly(
          fields.concat(['userId', 'createdAt', 'updatedAt', 'syncedAt', 'isDeleted']));
    }

    // Profiles

    function isProfile(data) {
      return !('userId' in data)
        && isRowOf(data, ['displayName', 'level', 'city', 'country', 'weeklyHours',
          'areRemindersEnabled', 'isEditor', 'activePlanId', 'aiConsentAt', 'pushToken'])
        && isText(data.displayName, 1, 80)
        && data.level in ['beginner', 'club', 'advanced']
        && isText(data.city, 2, 60)
        && data.country in ['PL', 'UK']
        && isInteger(data.weeklyHours, 1, 20)
        && data.areRemindersEnabled is bool
        && isOptionalId(data.activePlanId)
        && (data.aiConsentAt == null || data.aiConsentAt is timestamp)
        && (data.pushToken == null || isText(data.pushToken, 1, 4096));
    }

    function changesOnlyOnlineFields(data) {
      return data.syncedAt == request.time
        && data.diff(resource.data).affectedKeys()
          .hasOnly(['activePlanId', 'aiConsentAt', 'pushToken', 'syncedAt']);
    }

    match /profiles/{userId} {
      allow get: if isUser(userId);
      allow create: if canWriteAs(userId)
        && isProfile(request.resource.data)
        && request.resource.data.isEditor == false
        && isNewVersion(request.resource.data);
      allow update: if canWriteAs(userId)
        && isProfile(request.resource.data)
        && request.resource.data.isEditor == resource.data.isEditor
        && (isNewVersion(request.resource.data) || changesOnlyOnlineFields(request.resource.data));
    }

    // Plans and drills

    function isPlan(data) {
      return isRowOf(data, ['title', 'lengthDays', 'startDate', 'targetDate', 'sessionsPerWeek',
          'focus', 'status'])
        && isText(data.title, 1, 80)
        && isInteger(data.lengthDays, 1, 30)
        && isDate(data.startDate)
        && (data.targetDate == null || isDate(data.targetDate))
        && isInteger(data.sessionsPerWeek, 1, 7)
        && data.focus is list && isInteger(data.focus.size(), 1, 5)
        && data.focus.hasOnly(getCategories())
        && data.status in ['draft', 'active', 'completed', 'archived'];
    }

    match /plans/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isPlan(request.resource.data));
    }

    function isPlannedDrill(drill) {
      return drill.size() == 5
        && isId(drill.catalogId)
        && drill.category in getCategories()
        && isInteger(drill.minutes, 1, 180)
        && isInteger(drill.targetAttempts, 1, 1000)
        && isInteger(drill.targetSuccesses, 0, drill.targetAttempts);
    }

    // Rules have no loops, so each of the six positions is checked.
    function isPlannedDrillList(drills, count) {
      return drills is list && count <= 6
        && isPlannedDrill(drills[0])
        && (count < 2 || isPlannedDrill(drills[1]))
        && (count < 3 || isPlannedDrill(drills[2]))
        && (count < 4 || isPlannedDrill(drills[3]))
        && (count < 5 || isPlannedDrill(drills[4]))
        && (count < 6 || isPlannedDrill(drills[5]));
    }

    function isPlannedSession(data) {
      return isRowOf(data, ['planId', 'dayIndex', 'title', 'minutes', 'status', 'loggedSessionId',
          'drills'])
        && isId(data.planId)
        && isInteger(data.dayIndex, 1, 30)
        && isText(data.title, 1, 80)
        && isInteger(data.minutes, 1, 180)
        && data.status in ['pending', 'done', 'skipped']
        && isOptionalId(data.loggedSessionId)
        && isPlannedDrillList(data.drills, data.drills.size());
    }

    match /plannedSessions/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isPlannedSession(request.resource.data));
    }

    // Up to 22 balls as "color x y" in millimetres, such as "white 737 889;red 2000 889".
    function isBallList(value) {
      return value is string && value.split(';').size() <= 22
        && (value + ';').matches(
          '((white|red|yellow|green|brown|blue|pink|black) [0-9]{1,4} [0-9]{1,4};)+');
    }

    function isDrill(data) {
      return isRowOf(data, ['name', 'description', 'category', 'targetAttempts', 'catalogId', 'balls'])
        && isText(data.name, 1, 80)
        && isText(data.description, 0, 1000)
        && data.category in getCategories()
        && isInteger(data.targetAttempts, 1, 1000)
        && isOptionalId(data.catalogId)
        && (data.balls == null || isBallList(data.balls));
    }

    match /drills/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isDrill(request.resource.data));
    }

    // Logged sessions

    function isLoggedSession(data) {
      return isRowOf(data, ['date', 'minutes', 'highestBreak', 'confidence', 'notes',
          'plannedSessionId', 'drillCount'])
        && isDate(data.date)
        && isInteger(data.minutes, 1, 720)
        && (data.highestBreak == null || isInteger(data.highestBreak, 0, 147))
        && isInteger(data.confidence, 1, 10)
        && isText(data.notes, 0, 2000)
        && isOptionalId(data.plannedSessionId)
        && isInteger(data.drillCount, 0, 20);
    }

    match /loggedSessions/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isLoggedSession(request.resource.data));
    }

    function getSessionAfterCommit(data) {
      return getAfter(/databases/$(database)/documents/loggedSessions/$(data.loggedSessionId)).data;
    }

    // A result is written only in the commit that writes its session.
    function isPartOfSession(data, session) {
      return session.userId == data.userId
        && session.updatedAt == data.updatedAt
        && session.syncedAt == request.time
        && isInteger(data.position, 0, session.drillCount - 1);
    }

    function isSessionDrill(id, data) {
      return data.keys().hasOnly(['userId', 'loggedSessionId', 'position', 'drillId', 'name',
          'category', 'attempts', 'successes', 'updatedAt', 'syncedAt'])
        && isId(data.loggedSessionId)
        && id == data.loggedSessionId + '.' + string(data.position)
        && isId(data.drillId)
        && isText(data.name, 1, 80)
        && data.category in getCategories()
        && isInteger(data.attempts, 0, 1000)
        && isInteger(data.successes, 0, data.attempts)
        && data.syncedAt == request.time
        && isPartOfSession(data, getSessionAfterCommit(data));
    }

    match /sessionDrills/{id} {
      allow read: if canListRows();
      allow create, update: if canWriteAs(request.resource.data.userId)
        && isSessionDrill(id, request.resource.data);
      allow delete: if canWriteAs(resource.data.userId)
        && resource.data.position >= getSessionAfterCommit(resource.data).get('drillCount', 0);
    }

    // Tournaments

    function getListingFields() {
      return ['name', 'country', 'city', 'venue', 'startDate', 'endDate', 'format', 'level',
        'entryFeeText', 'infoUrl', 'status'];
    }

    function isListing(data) {
      return isText(data.name, 1, 80)
        && data.country in ['PL', 'UK']
        && isText(data.city, 2, 60)
        && isText(data.venue, 0, 80)
        && isDate(data.startDate) && isDate(data.endDate) && data.endDate >= data.startDate
        && isText(data.format, 0, 80)
        && data.level in ['beginner', 'club', 'advanced', 'open']
        && isText(data.entryFeeText, 0, 80)
        && isText(data.infoUrl, 0, 500) && data.infoUrl.matches('(https?://[^\\s]+)?')
        && data.status in ['draft', 'published', 'withdrawn'];
    }

    function isTournament(data) {
      return data.keys().hasOnly(getListingFields().concat(['editorId', 'updatedAt']))
        && data.updatedAt == request.time
        && isListing(data);
    }

    function canEditAs(editorId) {
      return canWriteAs(editorId) && hasEditorRole();
    }

    function hasSavedTournament(id) {
      return isVerified()
        && get(/databases/$(database)/documents/savedTournaments/$(request.auth.uid + '_' + id))
          .data.isDeleted == false;
    }

    match /tournaments/{id} {
      allow read: if resource.data.status == 'published' || isUser(resource.data.editorId);
      allow get: if resource.data.status == 'withdrawn' && hasSavedTournament(id);
      allow create: if canEditAs(request.resource.data.editorId)
        && isId(id) && isIdAvailable(id)
        && isTournament(request.resource.data);
      // Players may have saved a listing that was published, so it never returns to draft.
      allow update: if canEditAs(resource.data.editorId)
        && request.resource.data.editorId == resource.data.editorId
        && (request.resource.data.status != 'draft' || resource.data.status == 'draft')
        && isTournament(request.resource.data);
      allow delete: if canEditAs(resource.data.editorId) && resource.data.status == 'draft';
    }

    function isKeyedByTournament(id, data) {
      return isId(data.tournamentId) && id == data.userId + '_' + data.tournamentId;
    }

    function isDateRange(range) {
      return range.size() == 2 && isDate(range.startDate) && isDate(range.endDate);
    }

    // `tournament` is the player's copy of the listing, which opens offline.
    // `previousDates` is optional, and set when the listing has moved.
    function isSavedTournament(id, data) {
      return isRowOf(data, ['tournamentId', 'reminder', 'calendarEventId', 'tournament',
          'previousDates'])
        && isKeyedByTournament(id, data)
        && data.reminder is bool
        && (data.calendarEventId == null || isText(data.calendarEventId, 1, 500))
        && data.tournament.keys().hasOnly(getListingFields())
        && isListing(data.tournament)
        && (!('previousDates' in data) || isDateRange(data.previousDates));
    }

    match /savedTournaments/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isSavedTournament(id, request.resource.data));
    }

    // Mindset

    function isTournamentPreparation(id, data) {
      return isRowOf(data, ['tournamentId', 'checkedItems', 'customItems', 'pepTalk'])
        && isKeyedByTournament(id, data)
        && isTextList(data.checkedItems, 60, 4800)
        && isTextList(data.customItems, 20, 1600)
        && (data.pepTalk == null || isText(data.pepTalk, 1, 4000));
    }

    match /tournamentPreparations/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isTournamentPreparation(id, request.resource.data));
    }

    function isCheckIn(data) {
      return isRowOf(data, ['date', 'score', 'mood', 'note', 'context', 'tournamentId'])
        && isDate(data.date)
        && isInteger(data.score, 1, 10)
        && data.mood in ['calm', 'nervous', 'focused', 'tired', 'flat']
        && isText(data.note, 0, 1000)
        && data.context in ['daily', 'pretournament']
        && isOptionalId(data.tournamentId);
    }

    match /checkIns/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isCheckIn(request.resource.data));
    }

    // The longest run is 10 minutes rounded up to a whole cycle: 608 seconds.
    function isBreathingRun(data) {
      return isRowOf(data, ['pattern', 'seconds'])
        && data.pattern in ['box', '478']
        && isInteger(data.seconds, 1, 608);
    }

    match /breathingRuns/{id} {
      allow get: if canGetRow(id);
      allow list: if canListRows();
      allow create, update: if canWriteRow(id)
        && (isTombstone(request.resource.data) || isBreathingRun(request.resource.data));
    }

    // AI

    // The server writes threads. Deleting one triggers the deletion of its messages.
    match /coachThreads/{id} {
      allow read: if canListRows();
      allow delete: if canWriteAs(resource.data.userId);
    }

    match /coachMessages/{id} {
      allow read: if canListRows();
    }

    match /aiUsage/{userId} {
      allow get: if isUser(userId);
    }

    function isAiReport(data) {
      return data.keys().hasOnly(['userId', 'kind', 'reason', 'text', 'createdAt'])
        && data.kind in ['reply', 'plan', 'pepTalk']
        && data.reason in ['wrong', 'harmful', 'offensive', 'other']
        && isText(data.text, 1, 8000)
        && data.createdAt == request.time;
    }

    match /aiReports/{id} {
      allow read: if canListRows();
      allow create: if canWriteAs(request.resource.data.userId) && isAiReport(request.resource.data);
    }
  }
}
