// Regular expression sources over text from normalizeSearchText: lower case, without diacritics or
// apostrophes. Each alternative matches whole words. Every list holds English, then Polish.

/** Snooker terms, idioms and denials that contain a word of the other lists. Removed first. */
export const IGNORED_PHRASES = [
  String.raw`(screw|spin|stun|draw|pull|come|coming|get|bring|go|goes|run|roll|fight)\w* (it |the \w+ (ball )?)?back`,
  String.raw`back ?(swing|spin|stroke|hand|arm|to back|to baulk|up the table|down the table|of the)`,
  String.raw`(elbow|shoulder) drop|(left|right) hand (side|pocket|corner|cushion|spin)|(ball )?in hand|second hand`,
  String.raw`pain in the (neck|arse|ass|backside|bum)|(is|are|its|be|such) a (real |right )?(pain|headache)(?! in)`,
  String.raw`sore (loser|point|spot)|painful(ly| to watch)|(wouldnt|cant|couldnt|wont) hurt|it hurt to (try|practise|ask)`,
  String.raw`hurt\w* (my|your|the|his|her|our) (\w+ )?(game|chances?|confidence|pride|potting|accuracy|position|scor\w+|break\w*|form|average|cueing|technique|cloth|tip|cue|play|progress)`,
  String.raw`(no|zero|not in( any)?) (pain|injur\w+)|not (injured|hurt|sore)|nothing hurts|insult to injury|muscle memory`,
  String.raw`nic (mnie |mi )?nie boli|nie mam (zadnej |zadnego )?(kontuzji|urazu)|pamie\w+ miesniow\w+`,
  String.raw`bolaczk\w*|do bolu|zlot\w+ kostk\w+|kostk\w+ kredy|(z|od) reki|(pod|w) rek[au]`,
].join('|');

/** Conditions, symptoms and treatments that need no context. */
export const MEDICAL_TERMS = [
  String.raw`(re)?injur\w*|\w{3,}itis|arthrit\w+|sciatic\w*|sprain\w*|fractur\w+|dislocat\w+|concuss\w+|whiplash`,
  String.raw`(tennis|golfers?) elbow|frozen shoulder|carpal tunnel|rotator cuff|trigger finger|rsi|gout|lumbago|scoliosis|spondyl\w+`,
  String.raw`(slipped|bulging|herniated|prolapsed) dis[ck]|(trapped|pinched) (a )?nerve|hernia|tendon\w*|ligaments?|cartilage|meniscus|acl|hamstrings?`,
  String.raw`surgery|surgeon|(an|my|the|hip|knee|back) op(eration)?|physio\w*|chiropract\w+|osteo\w+|doctors?|gp|rehab\w*|crutches|splint|sling|stitches|in (plaster|a cast)`,
  String.raw`pain ?killers?|ibuprofen|paracetamol|cortisone|inflam\w+|swollen|swelling|blister\w*|bleed\w*|spasm\w*|cramps?|cramping`,
  String.raw`numb|numbness|tingl\w+|pins and needles|twinges?|throb\w*|migraines?|(head|back|neck)aches?|dizz\w+|vertigo|eye ?strain|tremors?|parkinsons`,
  String.raw`kontuz\w+|uraz(u|ie|em|y|ow|ach)?|zwichn\w+|nadwyrez\w+|nadwerez\w+|naderwa\w+|stlucz\w+|zapaleni\w+|zapaln\w+|zwyrodnie\w+`,
  String.raw`dyskopat\w+|przepuklin\w+|kulszow\w+|korzonk\w+|lumbago|skolioz\w+|artr[eo]\w+|reumat\w+|rzs|ciesn\w* (kanalu )?nadgarstka|lok\w+ (tenisisty|golfisty)`,
  String.raw`sciegn\w+|wiezad\w+|lakot\w+|operacj\w+|z?operowa\w+|endoprotez\w+|rehabilit\w+|fizjo\w*|ortoped\w+|lekarz\w*|gips\w*|ortez\w+|szwy|przeciwbolow\w+`,
  String.raw`z?dretwi\w+|mrowi\w+|s?puchn\w+|[os]puch\w+|obrzek\w*|skurcz(e|u|y|ow|em)?|zakwas\w+|migren\w+|zawrot\w+ glowy|kreci mi sie w glowie|odcisk\w*|pecherz\w*|krwaw\w+`,
].join('|');

/** Words for pain. They are also used of a defeat, so they count unless SETBACKS explains them. */
export const PAIN_TERMS = [
  String.raw`pains?|painful|hurts?|hurting|ach(e|es|ed|ing|y)|sore|soreness|agony|discomfort`,
  String.raw`bol(u|em|e|ow|ach|ami|i|a|ec)?|(za|roz|po|o)?bol(al|el|ac|esn|ew)\w*|zaboli|dolegliwos\w+|dyskomfort\w*`,
].join('|');

export const SETBACKS = [
  String.raw`los(s|ses|e|ing|t)|defeats?|beaten|whitewash\w*|miss|missed|missing|fouls?|mistakes?|in off|fluke\w*|decider|pride|ego`,
  String.raw`porazk\w+|porazce|przegr\w+|pudl\w+|spudl\w+|faul\w*|bled\w+|blad|strat\w+|odpad\w+|dum\w+`,
].join('|');

export const BODY_PARTS = [
  String.raw`(my|lower|upper|bad|his|her) back|backs|neck|spine|shoulders?|(fore)?arms?|elbows?|wrists?|hands?|thumbs?|fingers?|knuckles?`,
  String.raw`hips?|knees?|legs?|thighs?|calf|calves|ankles?|foot|feet|heels?|toes?|ribs?|chest|groin|eyes?|muscles?|joints?|collar ?bone|biceps?`,
  String.raw`plec(y|ow|ach|ami|om)|kregoslup\w*|krzyz(u|a|em)?|ledzw\w+|kark\w*|szyj\w+|szyi|bark(u|i|iem|ach|ow)?|ramie\w*|(przed)?ramion\w*|przedramie\w*|lopat\w+`,
  String.raw`lok(iec|ci\w+)|nadgarst\w+|dlon\w*|rek[aiue]|rece|rak|kciuk\w*|pal(ec|c\w+)|biodr\w+|kolan\w*|nog[aie]?|nodze|ud[oz]\w*|lydk\w+|kost[kc]\w+`,
  String.raw`stop[aye]|stopie|zebr[oa]|ocz(y|u|ach)|oko|mies(ien|ni\w*)|staw(y|u|ie|ow|ach)?|obojczyk\w*|dysk\w?`,
].join('|');

/** Words that also describe equipment or technique, so they count only near BODY_PARTS. */
export const BODY_COMPLAINTS = [
  String.raw`stiff\w*|strain\w*|pulled|twisted|tweaked|torn|tore|broke|broken|cracked|jarred|bruis\w+|wrenched|damaged|sliced|burnt|burns?|burning|sting\w*|tender`,
  String.raw`kill(s|ing) me|play(s|ing) up|act(s|ing) up|flar\w+|seiz\w+|lock(s|ed|ing) up|giv\w+ (out|way)|giv\w+ me (gyp|jip|grief|trouble|hell)|gave (out|way)`,
  String.raw`bad|dodgy|gammy|knackered|wrecked|crick\w*|niggl\w+|click(s|ing)|popped|replace(d|ment)|brace|strapped|heal\w*|recover\w*`,
  String.raw`sztywn\w+|zesztywn\w+|naciagn\w+|skrec(il|on|eni)\w*|zlama\w+|zerwa\w+|wybi[lt]\w*|stluk\w+|uszkodz\w+|przeciaz\w+|pekni\w+|rozci\w+|skalecz\w+`,
  String.raw`rwie|rwa|kluje|kluci\w+|piecz\w+|piek[al]\w*|lupie|lupn\w+|strzyk\w+|strzel\w+|chrup\w+|cierpn\w+|dokucz\w+|doskwier\w+|nawal\w+|wysiad\w+|siad[al]\w*`,
  String.raw`chor\w+|zabieg\w*|we znaki|odmawia\w*|przewial\w+|wypad[l]\w*`,
].join('|');

/** With one of these in the sentence, a stiff or bad arm is about technique or nerves. */
export const TECHNIQUE_TERMS = [
  String.raw`loose|relaxed|firm|should (my|the)|keep (my|the|a)|pressure|nerv(es|ous)|habits?|technique`,
  String.raw`luzn\w+|powin\w+|ma byc|trzymac|presj\w+|stres\w*|nerwow|nawyk\w*`,
].join('|');
