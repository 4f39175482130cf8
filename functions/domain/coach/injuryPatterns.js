// Regular expression alternatives over text from normalizeSearchText: lower case, without
// diacritics or apostrophes. Each matches whole words. Every list holds English, then Polish.

/** Snooker terms, idioms and denials that contain a word of the other lists. Removed first. */
export const IGNORED_PHRASES = [
  '(screw|spin|stun|draw)\\w* back|back ?(swing|spin|stroke|hand|arm|leg|foot)|back (to|and forth)',
  '(elbow|shoulder) drop|(left|right) hand (side|pocket|corner|cushion|spin)|(ball|white) in hand',
  '(second|other|upper|opposite) hand|(five|six|ten|twelve|\\d+) (foot|feet)|(a|one|two) (foot|feet) (of|from|away)',
  'neck and neck|achilles heel|weak at the knees|cold feet|(first|second|home|away) leg|rule of thumb',
  'pain in the (neck|arse|ass|backside|bum)|(is|are|its|be|such) a (real |right )?(pain|headache)(?! in)',
  'sore (loser|point)|painful(ly| to watch)|(potting|game|safety|form) (\\w+ ){1,2}painful|pains me|(wouldnt|cant|couldnt|wont) hurt|it hurt to (try|practise|ask)',
  'hurt\\w* (\\w+ ){0,2}(game|chances?|confidence|pride|potting|accuracy|position|scor\\w+|breaks?|form|average|cueing|technique|cloth|tip|progress)',
  '(no|zero|not in( any)?) (pain|injur\\w+)|not (injured|hurt|sore)|nothing hurts|insult to injury|muscle memory',
  'nic (mnie |mi )?nie boli|nie mam (zadnej |zadnego )?(kontuzji|urazu)|pamie\\w+ miesniow\\w+|boli mnie (to|ze|fakt)',
  'do bolu|kostk\\w+ kredy|(z|od) reki|(pod|w) rek[aui]|piet\\w achillesow\\w|rece (mi )?opadaja|na oko|w plecy|z krzyza',
];

/** Conditions, symptoms and treatments that need no context. */
export const MEDICAL_TERMS = [
  '(re)?injur\\w*|\\w{3,}(itis|algia|opathy|oscopy|ectomy|rosis)|arthrit\\w+|sciatic\\w*|syndrome|diagnosed',
  'sprain\\w*|fractur\\w+|dislocat\\w+|concuss\\w+|whiplash|impingement|ruptur\\w+|(car|an|bike|work) accident',
  '(tennis|golfers?) elbow|frozen shoulder|carpal tunnel|rotator cuff|trigger finger|dupuytren\\w*|rsi|gout',
  'lumbago|scoliosis|spondyl\\w+|stenosis|vertebra\\w*|(slipped|bulging|herniated|prolapsed) (a )?dis[ck]',
  '(trapped|pinched) (a )?nerve|hernia|tendon\\w*|ligaments?|cartilage|meniscus|acl|achilles|hamstrings?',
  'surgery|surgeon|hospital|op|operat(ion|ed)|physio\\w*|chiropract\\w+|osteo\\w+|(my|the|see a) (doctor|doc|gp|consultant)',
  'rehab\\w*|crutches|splint|sling|stitches|in (plaster|a cast)|cast (came )?off|x ray|mri|injections?|ice (it|pack)',
  '(had|suffered|since (my|the)) (a )?(stroke|heart attack|fall)|recovering from a stroke|wound|(rubbed|is) raw',
  'pain ?killers?|ibuprofen|paracetamol|co ?codamol|naproxen|cortisone|inflam\\w+|swollen|swell(s|ing|ed)|blister\\w*',
  'bleed\\w*|bruis(e|es|ed)|spasm\\w*|cramps?|cramping|numb|numbness|tingl\\w+|pins and needles|twinges?|throb\\w*',
  'migraines?|(head|back|neck)aches?|dizz\\w+|light headed|vertigo|eye ?strain|tremors?|parkinsons|limping',
  'winc(e|es|ing)|lump|breathless|rheumat\\w+|infected|bandag\\w+|(blurred|double) vision|ganglion|bunions?|cyst|(cant|cannot|barely|hardly) (\\w+ )?(bend|walk|straighten up|stand up|turn my head)|went (ping|pop|twang)',
  'kontuz\\w+|uraz(u|ie|em|y|ow|ach)?|zwichn\\w+|nadw[ye]rez\\w+|naderwa\\w+|stlucz\\w+|zapaleni\\w+|zapaln\\w+',
  'zwyrodnie\\w+|\\w{3,}(opati|algi|oskopi)\\w*|przepuklin\\w+|kulszow\\w+|korzonk\\w+|skolioz\\w+|artr[eo]\\w+|reumat\\w+',
  'rzs|zzsk|dn[aey] moczanow\\w+|ciesn(i|ia)?|lok\\w+ (tenisisty|golfisty)|ostrog\\w pietow\\w+|parkinson\\w+',
  'sciegn\\w+|wi[ea]zad\\w+|lakot\\w+|operacj\\w+|z?operowa\\w+|endoprotez\\w+|rehabilit\\w+|fizjo\\w*|ortoped\\w+',
  'lekar[zkc]\\w*|szpital\\w*|zdiagnoz\\w+|udar\\w*|zawal(e|u)?|po wypadku|gips\\w*|ortez\\w+|temblak\\w*|szwy|szwow',
  'przeciwbolow\\w+|masc|masci\\w*|zastrzyk\\w*|rezonans\\w*|rentgen\\w*|z?dretwi\\w+|mrowi\\w+|s?puchn\\w+|[os]puch\\w+',
  'obrzek\\w*|skurcz(e|u|y|ow|em)?|zakwas\\w+|migren\\w+|zawrot\\w+ glowy|kreci mi sie w glowie|odcisk\\w*',
  'ketonal\\w*|ibuprom\\w*|nurofen\\w*|voltar\\w+|stabilizator\\w*|haluks\\w*|zylak\\w+|neurolog\\w*|chirurg\\w*|ucisk\\w* (na )?nerw\\w*',
  '(nie (moge|dam rady|daje rady)|ledwo|ciezko mi) (\\w+ ){0,2}((s|po)chyl|(wy)?prost|zgi|chodz|ustac|wystac)\\w*|lamie mnie|mnie lamie|(mnie )?kluje( mnie)? w|jestem polaman\\w|opatrun\\w+',
  'pecherz\\w*|krwaw\\w+|do krwi|siniak\\w*|kulej\\w+',
];

/** Words for pain. They are also used of a defeat, so they count unless SETBACKS explains them. */
export const PAIN_TERMS = [
  'pains?|painful|h[ue]rts?|hurting|ach(e|es|ed|ing|y)|sore|soreness|agony|discomfort',
  'bol(u|em|e|ow|ach|ami|i|a|ec|ac[aey]\\w*)?|(za|roz|po|o)?bol(al|el|esn|ew)\\w*|zaboli|dolegliwos\\w+|dyskomfort\\w*',
];

export const SETBACKS = [
  'los(s|ses|e|ing|t)|defeats?|beaten|whitewash\\w*|miss|missed|missing|fouls?|mistakes?|in off|fluke\\w*|decider|pride|ego',
  'poraz[kc]\\w+|przegr\\w+|s?pudl\\w+|faul\\w*|bled\\w+|blad|strat\\w+|odpad\\w+|dum\\w+',
];

/** Complaints have too many wordings to list, so these count unless POSTURE_TERMS explain them. */
export const INJURY_PRONE_PARTS = [
  '(my|me|lower|upper|bad|dodgy|stiff) back|^backs?|necks?|spine|shou?lders?|hips?|knees?|thighs?|calf|calves|shins?',
  'ankles?|heels?|toes?|ribs?|groin|muscles?|joints|(collar|tail) ?bone|coccyx|[bt]r?iceps?|glutes?|pelvis|dis[ck]s?',
  'plec(y|ow|ach|ami|om)|kregoslup\\w*|kreg(i|u|ow)|krzyzu?|ledzw\\w+|kark\\w*|szy(i|j\\w+)|bark(u|i|iem|ach|ow)?',
  'lopat\\w+|biodr\\w+|kolan\\w*|ud(o|zie)|tylu uda|lydk\\w+|kost[kc]\\w+|zebr[oa]|piet(a|y|e)|dysk\\w?|kosc\\w*',
  'mies(ien|ni\\w*)|staw(y|u|ie|ow|ach)|obojczyk\\w*|pachwin\\w+',
];

/** These count unless POSTURE_TERMS or CUEING_TERMS explain them. */
export const CUEING_PARTS = [
  '(fore)?arms?|elbows?|wrists?|(my|left|right|bridge|cue|grip) hands?|palm|thumbs?|fingers?|knuckles?|legs?|foot|feet',
  '(przed)?rami(e|on)\\w*|lok(iec|ci\\w+)|nadgarst\\w+|dlon\\w*|rek[aiue]|rece|rak|kciuk\\w*|pal(ec|c\\w+)',
  'nog[aie]?|nodze|stop[aye]|stopie',
];

/** These are nearly always about sighting or stance, so they count only near COMPLAINTS. */
export const SIGHTING_PARTS = [
  'eyes?|head|chin|chest|ocz(y|u|ach)|oko|glow[ay]|brod[aey]|klat[kc]\\w+',
];

/** Words that also describe equipment or play, so they count only near a part of the body. */
export const COMPLAINTS = [
  'stiff\\w*|strain\\w*|twisted|tweaked|torn|tore|broke|broken|cracked|jarred|wrenched|damaged|sliced|banged',
  'burn\\w*|sting\\w*|tender|stabbing|pinch\\w+|on fire|go(es|ne)? dead|pounding|thumping|kill(s|ing) me|play(s|ing) up',
  'act(s|ing) up|flar\\w+|seiz\\w+|giv\\w+ (out|way)|gave (out|way)|gyp|jip|grief|dodgy|gammy|knackered|wrecked',
  'crick\\w*|niggl\\w+|click(s|ing)|popped|replace(d|ment)|brace|strapped|heal\\w*|(cant|cannot|wont) (bend|lift|turn|straighten|flatten)',
  '(ze)?sztywni\\w+|naciagn\\w+|skrec(il|on|eni)\\w*|zlama\\w+|zerwa\\w+|stluk\\w+|uszkodz\\w+|przeciaz\\w+|pek[aln]\\w*',
  'rozci\\w+|skalecz\\w+|o?btar\\w+|rwie|u?klu[jc]\\w+|piecz\\w+|piek[al]\\w*|lupie|lupn\\w+|strzyk\\w+|chrup\\w+|cierpn\\w+',
  'ciagnie mnie|dokucz\\w+|doskwier\\w+|nawal\\w+|wysiad\\w+|chor\\w+|zabieg\\w*|we znaki|nie czuje|nie moge (\\w+ )?(rusz|podnies)\\w+',
];

/** With one of these in the sentence, even a stiff arm is about technique or nerves. */
export const TENSION_TERMS = [
  'loose|relax\\w*|firm|pressure|nerv(es|ous)|tens(e|es|ion)|tighten\\w*|shak\\w+|jelly|sweat\\w*',
  'luzn\\w+|rozluzn\\w+|presj\\w+|stres\\w*|nerwow|spin(a|am)|trzes\\w+|drz[ay]|poc[ai]',
];

export const POSTURE_TERMS = [
  'should(nt)? (my|the|your|both|i (use|keep|have|bend|lock|put|point))|(where|which) \\w+|how (much|far|wide|high)',
  'how (do|can) i (keep|stop) my|(do|does) (the )?pros?|allowed|legal|supposed to|meant to|correct|habits?|fault|foul|align\\w*|line|drop(s|ping)?|mov(es|ing|ement)|dip(s|ping)',
  'bent|locked|straight|vertical|parallel|square|apart|steady|still|stable|touch\\w*|warm\\w*',
  'powin\\w+|ma(ja)? (byc|\\w+[aeiy]c)|czy wolno|opar[tc]\\w+|gdzie|ktor[aey]|jak (szeroko|daleko|wysoko|mocno)|poprawn\\w+|prawidlow\\w+|nawyk\\w*|blad',
  'faul\\w*|lini\\w+|opad\\w+|rusza|ucie\\w+|(u|roz)stawi\\w+|u(gi|gin)\\w+|prost[aoy]|rownolegl\\w+|dot[yk]\\w+|rozgrz\\w+',
];

export const CUEING_TERMS = [
  'hit(s|ting)?|rolls|cue ball|the white|aim\\w*|shots?|strik\\w+|stroke|deliver\\w*|follow through|screw|power|pot\\w*|miss\\w*|cushion|technique|position|angle|action',
  'stop (my|the)|best|ideal|better|how many|move|slip(s|ping)|slid\\w+|stick(s|ing)|wobbl\\w+|drift\\w*|tuck\\w*|curl\\w*',
  'cock\\w*|flick\\w*|snap(s|ping)|turn(s|ing)|lifts|spread|weight|flat|us(e|es|ing)|short|small|cold|play(ing)? with',
  'uderz\\w+|zamach\\w*|cofk\\w+|wbi\\w+|pudl\\w+|band\\w+|techni\\w+|jak grac|ile|lepiej|wina|rusz\\w+|ruch\\w*|slizg\\w+',
  'uloz\\w+|uklad\\w+|trzyma\\w+|scisk\\w+|pionow\\w+|ciezar\\w*|stabiln\\w+|prac(a|uje|owac)|uzyw\\w+|krotk\\w+|mal[ae]|zimn\\w+',
];
