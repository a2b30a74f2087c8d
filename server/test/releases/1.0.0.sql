CREATE SCHEMA drizzle;
CREATE TYPE public.exercise_type AS ENUM (
    'fill_gap',
    'complete_verse'
);
CREATE TYPE public.group_role AS ENUM (
    'owner',
    'member'
);
CREATE TYPE public.level AS ENUM (
    'beginner',
    'intermediate',
    'maintaining'
);
CREATE TYPE public.message_kind AS ENUM (
    'nudge',
    'notice'
);
CREATE TYPE public.scope_type AS ENUM (
    'surah',
    'juz'
);
CREATE TYPE public.session_kind AS ENUM (
    'lesson',
    'revision'
);
CREATE TYPE public.verse_state AS ENUM (
    'new',
    'learning',
    'memorised',
    'weak'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.daily_activity (
    user_id uuid NOT NULL,
    date date NOT NULL,
    seconds bigint NOT NULL,
    minutes integer NOT NULL,
    xp integer NOT NULL,
    lessons integer NOT NULL,
    goal_met boolean NOT NULL,
    met_at timestamp with time zone,
    revision integer NOT NULL
);
CREATE TABLE public.day_shares (
    user_id uuid NOT NULL,
    date date NOT NULL,
    session_id uuid NOT NULL,
    seconds integer NOT NULL,
    goal_min integer NOT NULL,
    until timestamp with time zone NOT NULL,
    xp integer NOT NULL,
    lessons integer NOT NULL
);
CREATE TABLE public.entitlements (
    user_id uuid NOT NULL,
    product_id text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    source text NOT NULL,
    transaction_id text NOT NULL
);
CREATE TABLE public.exercise_attempts (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    session_id uuid NOT NULL,
    answered_at timestamp with time zone NOT NULL,
    date date NOT NULL,
    type public.exercise_type NOT NULL,
    "position" smallint NOT NULL,
    verse_id smallint NOT NULL,
    surah smallint NOT NULL,
    ayah smallint NOT NULL,
    correct boolean NOT NULL,
    missed_words smallint[] NOT NULL
);
CREATE TABLE public.group_members (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role public.group_role NOT NULL,
    joined_at timestamp with time zone NOT NULL
);
CREATE TABLE public.groups (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    owner_id uuid NOT NULL,
    invite_code character varying(8) NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.in_app_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind public.message_kind NOT NULL,
    body text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    dismissed boolean DEFAULT false NOT NULL,
    nudge_id uuid
);
CREATE TABLE public.known_marks (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    scopes jsonb NOT NULL,
    known boolean NOT NULL,
    marked_at timestamp with time zone NOT NULL,
    revision integer NOT NULL
);
CREATE TABLE public.lesson_plans (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    scope_type public.scope_type NOT NULL,
    scope_number integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    opened_at timestamp with time zone NOT NULL,
    revision integer NOT NULL
);
CREATE TABLE public.mistakes (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    surah smallint NOT NULL,
    ayah smallint NOT NULL,
    word_index smallint NOT NULL,
    expected text NOT NULL,
    given text NOT NULL,
    type public.exercise_type NOT NULL,
    created_at timestamp with time zone NOT NULL,
    revision integer NOT NULL
);
CREATE TABLE public.nudges (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    group_id uuid,
    from_user_id uuid NOT NULL,
    to_user_id uuid NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    sent_on date NOT NULL,
    read_at timestamp with time zone
);
CREATE TABLE public.scores (
    user_id uuid NOT NULL,
    board text NOT NULL,
    xp integer NOT NULL,
    ranked boolean NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    run_id uuid NOT NULL,
    kind public.session_kind NOT NULL,
    starts_run boolean NOT NULL,
    ends_run boolean NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone NOT NULL,
    minutes integer NOT NULL,
    xp_earned integer NOT NULL,
    accuracy double precision NOT NULL
);
CREATE TABLE public.sign_in_codes (
    address_key text NOT NULL,
    code_hash text NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    wrong_tries integer NOT NULL
);
CREATE TABLE public.tokens (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tries (
    id uuid NOT NULL,
    key text NOT NULL,
    tried_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject text NOT NULL,
    display_name text DEFAULT ''::text NOT NULL,
    level public.level DEFAULT 'beginner'::public.level NOT NULL,
    daily_goal_min integer DEFAULT 10 NOT NULL,
    total_xp integer DEFAULT 0 NOT NULL,
    current_streak integer DEFAULT 0 NOT NULL,
    longest_streak integer DEFAULT 0 NOT NULL,
    last_active_date date,
    timezone text DEFAULT 'UTC'::text NOT NULL,
    leaderboard_opt_in boolean DEFAULT false NOT NULL,
    is_premium boolean DEFAULT false NOT NULL,
    premium_until timestamp with time zone,
    revision integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.verse_progress (
    user_id uuid NOT NULL,
    verse_id smallint NOT NULL,
    surah smallint NOT NULL,
    ayah smallint NOT NULL,
    state public.verse_state NOT NULL,
    correct_streak integer NOT NULL,
    mistake_count integer NOT NULL,
    word_misses integer[] NOT NULL,
    weakness_score double precision NOT NULL,
    first_answered_at timestamp with time zone NOT NULL,
    last_reviewed_at timestamp with time zone,
    last_mistake_at timestamp with time zone,
    memorised_at timestamp with time zone,
    next_due_at timestamp with time zone,
    revision integer NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '85196d0ca0997686b83e7242e26d3b24b7775ecc99eed96fb72e3937ee125f2d', 1799351016523);
INSERT INTO public.daily_activity VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-09', 600, 10, 70, 1, true, '2027-03-09 12:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-10', 600, 10, 70, 1, true, '2027-03-10 11:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-09', 600, 10, 70, 1, true, '2027-03-09 12:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-10', 600, 10, 70, 1, true, '2027-03-10 11:10:00+00', 2);
INSERT INTO public.day_shares VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-09', '00000000-0000-4000-8000-000000000001', 600, 10, '2027-03-09 12:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-10', '00000000-0000-4000-8000-000000000002', 600, 10, '2027-03-10 11:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-09', '00000000-0000-4000-8000-000000000004', 600, 10, '2027-03-09 12:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-10', '00000000-0000-4000-8000-000000000005', 600, 10, '2027-03-10 11:10:00+00', 40, 1);
INSERT INTO public.entitlements VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', 'premium', '2027-04-09 12:00:00+00', 'test', 'bought-by-amina');
INSERT INTO public.exercise_attempts VALUES ('c8c33d84-781d-4b85-87ee-e3cecbe5fedf', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('cb2f7e02-175c-414e-bd20-525aafd49409', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('d6776fa3-f3ac-4dda-9723-dccd6a7e62f9', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('b06aeabb-e2bf-4ee7-bdbe-27018f09f388', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('8a467d8c-4d54-4a81-a6a4-011b53477c13', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('4badc3a5-9863-4079-88a7-0bf1f5385396', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('134be95a-efb7-4f7c-894a-4be1182d9e54', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('bee4186f-d7b9-4fb8-814b-c16708fb37c5', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('02e90a48-0f6f-4f4e-9ee7-3d3087823810', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('cded149f-9502-4d54-bc41-741fbf8fb6c5', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('9b33864c-6ce1-4db6-a71f-d6e495d121bc', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('48789475-b9c6-4e44-88e3-76bc2977fb95', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.group_members VALUES ('e1a156af-9cfc-4b41-b6ff-0edbabf40aba', '044879a7-53ae-45d5-a2b2-0346601a0be1', 'owner', '2027-03-10 12:00:00+00');
INSERT INTO public.group_members VALUES ('e1a156af-9cfc-4b41-b6ff-0edbabf40aba', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 'member', '2027-03-10 12:00:00.001+00');
INSERT INTO public.groups VALUES ('e1a156af-9cfc-4b41-b6ff-0edbabf40aba', 'Family Circle', '044879a7-53ae-45d5-a2b2-0346601a0be1', '8NF3RCF9', '2027-03-10 12:00:00+00');
INSERT INTO public.in_app_messages VALUES ('22fb47ba-a295-4b8a-ad06-a49b928a168f', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 'nudge', '⁨آمنة⁩ from ⁨Family Circle⁩ nudged you. A few verses today?', '2027-03-10 12:00:00+00', false, '1c048cd8-30da-44a4-82c5-d77f765da4e3');
INSERT INTO public.in_app_messages VALUES ('22771726-0858-4837-b3fd-084ee827731d', '044879a7-53ae-45d5-a2b2-0346601a0be1', 'nudge', '⁨Bilal⁩ from ⁨Family Circle⁩ nudged you. A few verses today?', '2027-03-10 12:00:00+00', false, '60656135-bd3a-4555-bc7b-4345e56b5f6a');
INSERT INTO public.known_marks VALUES ('00000000-0000-4000-8000-000000000003', '044879a7-53ae-45d5-a2b2-0346601a0be1', '[{"type": "surah", "number": 1}]', true, '2027-03-09 12:00:00+00', 2);
INSERT INTO public.known_marks VALUES ('00000000-0000-4000-8000-000000000006', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '[{"type": "surah", "number": 1}]', true, '2027-03-09 12:00:00+00', 2);
INSERT INTO public.lesson_plans VALUES ('1cbaf938-7b8b-4c7d-bbe3-2dc422ac1c26', '044879a7-53ae-45d5-a2b2-0346601a0be1', 'juz', 30, '2027-03-09 12:00:00+00', '2027-03-09 12:00:00+00', 2);
INSERT INTO public.lesson_plans VALUES ('7eb3431e-bf3f-4780-acc9-a9d1d614ffee', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 'juz', 30, '2027-03-09 12:00:00+00', '2027-03-09 12:00:00+00', 2);
INSERT INTO public.mistakes VALUES ('5b2ed3e2-f008-42f8-935c-06ce2aa84755', '044879a7-53ae-45d5-a2b2-0346601a0be1', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-09 12:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('40100299-28ee-49af-baf2-f19212a9538b', '044879a7-53ae-45d5-a2b2-0346601a0be1', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-10 11:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('34d6027d-68f7-41ec-a772-fb229376448f', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-09 12:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('53be4814-4dc0-4f97-91e2-8c9aaf900cb0', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-10 11:10:00+00', 2);
INSERT INTO public.nudges VALUES ('1c048cd8-30da-44a4-82c5-d77f765da4e3', 'e1a156af-9cfc-4b41-b6ff-0edbabf40aba', '044879a7-53ae-45d5-a2b2-0346601a0be1', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-10 12:00:00+00', '2027-03-10', NULL);
INSERT INTO public.nudges VALUES ('60656135-bd3a-4555-bc7b-4345e56b5f6a', 'e1a156af-9cfc-4b41-b6ff-0edbabf40aba', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-10 12:00:00+00', '2027-03-10', NULL);
INSERT INTO public.scores VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', 'all-time', 140, true);
INSERT INTO public.scores VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-08', 140, true);
INSERT INTO public.scores VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 'all-time', 140, true);
INSERT INTO public.scores VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-08', 140, true);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000001', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000001', 'lesson', true, true, '2027-03-09 12:00:00+00', '2027-03-09 12:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000002', '044879a7-53ae-45d5-a2b2-0346601a0be1', '00000000-0000-4000-8000-000000000002', 'lesson', true, true, '2027-03-10 11:00:00+00', '2027-03-10 11:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000004', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000004', 'lesson', true, true, '2027-03-09 12:00:00+00', '2027-03-09 12:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000005', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '00000000-0000-4000-8000-000000000005', 'lesson', true, true, '2027-03-10 11:00:00+00', '2027-03-10 11:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sign_in_codes VALUES ('ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', 'Cqudiop6G9n12YqmWB7XmaCYQjFp88_PD5s1jdLLPRM', '2027-03-10 12:00:00+00', 0);
INSERT INTO public.tokens VALUES ('y4whm6x6Q5JbmPc0HqPQZe_wzBbKqgjIAOoW4-cjFZQ', '044879a7-53ae-45d5-a2b2-0346601a0be1', '2027-03-10 12:00:00+00');
INSERT INTO public.tokens VALUES ('7h4xpqqaRuDyE0bq7GtSpO3tiU-6sTwHB9YSBYEw6RU', 'b9d7192d-d4dd-4b0e-81f2-9210eeef1991', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('7b894815-6454-4988-8a04-e71efe88eb77', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('ccbf8727-493a-47f4-a363-df4d6263a17c', 'ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('47c6fafa-5cda-4ea7-9685-fa0d9fede5e7', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('93913717-7a3e-4800-abe4-d686049cab46', '_eF4NycS6lWg5p5-ErKYDEs-XEeiSrIPbZu9BmzgFTE', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('f17d84fd-69d4-48d5-94d5-ccba6167a675', 'eFUd2hLz46S8z2DTHRDKu_mcIYYJv2TuGvQFOp4lBGQ', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('a16b84ca-6461-42b8-b238-4739f9ae5e7b', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('0e4fcad1-2d87-48b0-89a3-d6e61695fbc3', 'ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', '2027-03-10 12:00:00+00');
INSERT INTO public.users VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 'bilal@example.com', 'Bilal', 'beginner', 10, 140, 2, 2, '2027-03-10', 'UTC', true, false, NULL, 2, '2027-03-10 12:00:00+00');
INSERT INTO public.users VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', 'amina@example.com', 'آمنة', 'beginner', 10, 140, 2, 2, '2027-03-10', 'UTC', true, true, '2027-04-09 12:00:00+00', 2, '2027-03-10 12:00:00+00');
INSERT INTO public.verse_progress VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', 6221, 112, 1, 'weak', 1, 2, '{2}', 2, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', '2027-03-10 11:10:00+00', NULL, '2027-03-13 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('044879a7-53ae-45d5-a2b2-0346601a0be1', 6222, 112, 2, 'learning', 2, 0, '{}', 0, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', NULL, NULL, '2027-03-17 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 6221, 112, 1, 'weak', 1, 2, '{2}', 2, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', '2027-03-10 11:10:00+00', NULL, '2027-03-13 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('b9d7192d-d4dd-4b0e-81f2-9210eeef1991', 6222, 112, 2, 'learning', 2, 0, '{}', 0, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', NULL, NULL, '2027-03-17 11:10:00+00', 2);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.daily_activity
    ADD CONSTRAINT daily_activity_user_id_date_pk PRIMARY KEY (user_id, date);
ALTER TABLE ONLY public.day_shares
    ADD CONSTRAINT day_shares_user_id_date_session_id_pk PRIMARY KEY (user_id, date, session_id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_source_transaction_id_pk PRIMARY KEY (source, transaction_id);
ALTER TABLE ONLY public.exercise_attempts
    ADD CONSTRAINT exercise_attempts_user_id_session_id_position_pk PRIMARY KEY (user_id, session_id, "position");
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_user_id_pk PRIMARY KEY (group_id, user_id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_invite_code UNIQUE (invite_code);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.in_app_messages
    ADD CONSTRAINT in_app_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.known_marks
    ADD CONSTRAINT known_marks_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.lesson_plans
    ADD CONSTRAINT lesson_plans_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.lesson_plans
    ADD CONSTRAINT lesson_plans_scope UNIQUE (user_id, scope_type, scope_number);
ALTER TABLE ONLY public.mistakes
    ADD CONSTRAINT mistakes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.nudges
    ADD CONSTRAINT nudges_one_a_day UNIQUE (from_user_id, sent_on, to_user_id);
ALTER TABLE ONLY public.nudges
    ADD CONSTRAINT nudges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT scores_user_id_board_pk PRIMARY KEY (user_id, board);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_key);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.tries
    ADD CONSTRAINT tries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.verse_progress
    ADD CONSTRAINT verse_progress_user_id_verse_id_pk PRIMARY KEY (user_id, verse_id);
CREATE INDEX daily_activity_revision ON public.daily_activity USING btree (user_id, revision);
CREATE INDEX entitlements_user ON public.entitlements USING btree (user_id);
CREATE INDEX exercise_attempts_verse ON public.exercise_attempts USING btree (user_id, verse_id);
CREATE INDEX group_members_user ON public.group_members USING btree (user_id);
CREATE INDEX groups_owner ON public.groups USING btree (owner_id);
CREATE INDEX in_app_messages_inbox ON public.in_app_messages USING btree (user_id, dismissed, created_at);
CREATE INDEX in_app_messages_nudge ON public.in_app_messages USING btree (nudge_id);
CREATE INDEX mistakes_revision ON public.mistakes USING btree (user_id, revision);
CREATE INDEX mistakes_verse ON public.mistakes USING btree (user_id, surah, ayah, created_at);
CREATE INDEX nudges_group ON public.nudges USING btree (group_id);
CREATE INDEX nudges_recipient ON public.nudges USING btree (to_user_id);
CREATE INDEX scores_ranking ON public.scores USING btree (board, xp) WHERE ranked;
CREATE INDEX sessions_run ON public.sessions USING btree (run_id);
CREATE INDEX tokens_last_use ON public.tokens USING btree (last_used_at);
CREATE INDEX tokens_user ON public.tokens USING btree (user_id);
CREATE INDEX tries_key ON public.tries USING btree (key);
CREATE INDEX users_premium ON public.users USING btree (premium_until) WHERE is_premium;
CREATE INDEX verse_progress_revision ON public.verse_progress USING btree (user_id, revision);
ALTER TABLE ONLY public.daily_activity
    ADD CONSTRAINT daily_activity_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.day_shares
    ADD CONSTRAINT day_shares_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.exercise_attempts
    ADD CONSTRAINT exercise_attempts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.in_app_messages
    ADD CONSTRAINT in_app_messages_nudge_id_nudges_id_fk FOREIGN KEY (nudge_id) REFERENCES public.nudges(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.in_app_messages
    ADD CONSTRAINT in_app_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.known_marks
    ADD CONSTRAINT known_marks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.lesson_plans
    ADD CONSTRAINT lesson_plans_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.mistakes
    ADD CONSTRAINT mistakes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.nudges
    ADD CONSTRAINT nudges_from_user_id_users_id_fk FOREIGN KEY (from_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.nudges
    ADD CONSTRAINT nudges_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.nudges
    ADD CONSTRAINT nudges_to_user_id_users_id_fk FOREIGN KEY (to_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scores
    ADD CONSTRAINT scores_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.verse_progress
    ADD CONSTRAINT verse_progress_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
