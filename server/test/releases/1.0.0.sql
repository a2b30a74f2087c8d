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
CREATE TABLE public.score_bands (
    board text NOT NULL,
    band integer NOT NULL,
    size integer NOT NULL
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '6287f788c4032401bc6eab5b2fd75db02de432da8697de2e1acd0ad889828b7c', 1799351016523);
INSERT INTO public.daily_activity VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-09', 600, 10, 70, 1, true, '2027-03-09 12:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-10', 600, 10, 70, 1, true, '2027-03-10 11:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-09', 600, 10, 70, 1, true, '2027-03-09 12:10:00+00', 2);
INSERT INTO public.daily_activity VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-10', 600, 10, 70, 1, true, '2027-03-10 11:10:00+00', 2);
INSERT INTO public.day_shares VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-09', '00000000-0000-4000-8000-000000000001', 600, 10, '2027-03-09 12:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-10', '00000000-0000-4000-8000-000000000002', 600, 10, '2027-03-10 11:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-09', '00000000-0000-4000-8000-000000000004', 600, 10, '2027-03-09 12:10:00+00', 40, 1);
INSERT INTO public.day_shares VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-10', '00000000-0000-4000-8000-000000000005', 600, 10, '2027-03-10 11:10:00+00', 40, 1);
INSERT INTO public.entitlements VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', 'premium', '2027-04-09 12:00:00+00', 'test', 'bought-by-amina');
INSERT INTO public.exercise_attempts VALUES ('2f7c23ce-c129-400f-a6c0-60348cd7be51', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('7a5a969a-fe66-4653-a452-330d22422ad7', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('e8fd5694-d0c0-46ba-ac11-1d9041bf5700', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000001', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('9cf97b8d-0086-409c-bffc-940b3c1786a0', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('78408376-bfac-4da2-b611-1a7464d2e0d7', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('94c16e66-db5a-4717-a8be-8dce23baf96d', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000002', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('0754a751-74cc-4280-a1b1-4b93d5ddec9e', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('e3bc9d03-8cd1-4859-93a8-dd3ab83ecd18', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('629707e9-036d-4d09-97e3-8294b3bc3ccd', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000004', '2027-03-09 12:10:00+00', '2027-03-09', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('f5a26aa3-0646-4544-a180-41c544c6fc7f', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 0, 6221, 112, 1, false, '{0}');
INSERT INTO public.exercise_attempts VALUES ('d8490c25-c3ba-4175-a97d-b9885ba4b9e2', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 1, 6221, 112, 1, true, '{}');
INSERT INTO public.exercise_attempts VALUES ('632e2f4a-282f-4897-b7f7-d027ba605908', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000005', '2027-03-10 11:10:00+00', '2027-03-10', 'fill_gap', 2, 6222, 112, 2, true, '{}');
INSERT INTO public.group_members VALUES ('ee9d7eb9-f4e9-459d-bf5a-4d8c99f65352', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 'owner', '2027-03-10 12:00:00+00');
INSERT INTO public.group_members VALUES ('ee9d7eb9-f4e9-459d-bf5a-4d8c99f65352', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'member', '2027-03-10 12:00:00.001+00');
INSERT INTO public.groups VALUES ('ee9d7eb9-f4e9-459d-bf5a-4d8c99f65352', 'Family Circle', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 'PS4JN5MX', '2027-03-10 12:00:00+00');
INSERT INTO public.in_app_messages VALUES ('9835274a-f2da-4039-b452-2c45daf8cb72', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'nudge', '⁨آمنة⁩ from ⁨Family Circle⁩ nudged you. A few verses today?', '2027-03-10 12:00:00+00', false, '28c2d39f-f224-4bae-a150-1f91849812f4');
INSERT INTO public.in_app_messages VALUES ('fa78edf0-2a20-41cd-90ac-8f14d369eacf', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 'nudge', '⁨Bilal⁩ from ⁨Family Circle⁩ nudged you. A few verses today?', '2027-03-10 12:00:00+00', false, '2e26011f-5d1a-4f4c-a907-e10355daf244');
INSERT INTO public.known_marks VALUES ('00000000-0000-4000-8000-000000000003', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '[{"type": "surah", "number": 1}]', true, '2027-03-09 12:00:00+00', 2);
INSERT INTO public.known_marks VALUES ('00000000-0000-4000-8000-000000000006', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '[{"type": "surah", "number": 1}]', true, '2027-03-09 12:00:00+00', 2);
INSERT INTO public.lesson_plans VALUES ('41e79ba0-455a-421f-8975-80f34f4a7f3e', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 'juz', 30, '2027-03-09 12:00:00+00', '2027-03-09 12:00:00+00', 2);
INSERT INTO public.lesson_plans VALUES ('57f894cc-0b25-48fd-a639-09f3e48cd763', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'juz', 30, '2027-03-09 12:00:00+00', '2027-03-09 12:00:00+00', 2);
INSERT INTO public.mistakes VALUES ('53a38b91-b1b2-4bec-9976-3b1e3cc19325', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-09 12:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('6f647d66-ec67-4328-bf5d-04f235e35216', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-10 11:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('0f57ba6a-91b4-4bc3-a994-3d8d241d6aeb', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-09 12:10:00+00', 2);
INSERT INTO public.mistakes VALUES ('4af56b4c-73c9-431b-b3ef-831d4a597829', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 112, 1, 0, 'قُلْ', 'قَالَ', 'fill_gap', '2027-03-10 11:10:00+00', 2);
INSERT INTO public.nudges VALUES ('28c2d39f-f224-4bae-a150-1f91849812f4', 'ee9d7eb9-f4e9-459d-bf5a-4d8c99f65352', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-10 12:00:00+00', '2027-03-10', NULL);
INSERT INTO public.nudges VALUES ('2e26011f-5d1a-4f4c-a907-e10355daf244', 'ee9d7eb9-f4e9-459d-bf5a-4d8c99f65352', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-10 12:00:00+00', '2027-03-10', NULL);
INSERT INTO public.score_bands VALUES ('2027-03-08', 11, 2);
INSERT INTO public.score_bands VALUES ('all-time', 11, 2);
INSERT INTO public.scores VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', 'all-time', 140, true);
INSERT INTO public.scores VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-08', 140, true);
INSERT INTO public.scores VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'all-time', 140, true);
INSERT INTO public.scores VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-08', 140, true);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000001', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000001', 'lesson', true, true, '2027-03-09 12:00:00+00', '2027-03-09 12:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000002', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '00000000-0000-4000-8000-000000000002', 'lesson', true, true, '2027-03-10 11:00:00+00', '2027-03-10 11:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000004', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000004', 'lesson', true, true, '2027-03-09 12:00:00+00', '2027-03-09 12:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sessions VALUES ('00000000-0000-4000-8000-000000000005', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '00000000-0000-4000-8000-000000000005', 'lesson', true, true, '2027-03-10 11:00:00+00', '2027-03-10 11:10:00+00', 10, 40, 0.6666666666666666);
INSERT INTO public.sign_in_codes VALUES ('ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', '6srZtdz9DvJ79CHumZS7-R0hvHrRAsER1_bj5popTvY', '2027-03-10 12:00:00+00', 0);
INSERT INTO public.tokens VALUES ('8jzzgmJzNb1fFtU7oRJ-Tp1t--4YgA9iXUq9id0VVDY', 'ae5fb369-e073-4ba2-8d7e-e165056b0326', '2027-03-10 12:00:00+00');
INSERT INTO public.tokens VALUES ('scnM-JJtBA9BxcY_QVDEHfoIyZvKM-NiDI0q0xO_r1k', '4cf22316-8455-4f5a-9f38-293cfeb61a1b', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('220aed79-ecf1-4509-a65a-57be0a21d9ac', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('dbe4871c-1f19-4637-8aee-70b4a0dec0e4', 'ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('7df8d2a2-c3d2-4bb8-b706-ce24f9308bc1', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('0570a809-3704-4e4c-8c48-40b03f6768e7', '_eF4NycS6lWg5p5-ErKYDEs-XEeiSrIPbZu9BmzgFTE', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('8ceebc5b-2ac9-42f5-a93f-e1deefe10671', 'Sr-V21c9B6JnmaqHlPcoJI7UUO9mWrINlQaTc_nZmoI', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('b650eed8-0aea-499e-8165-cea52f3787f3', 'N4SSULnUkOnW_ftibsixnjiZdbDlFrERC2io0Y2niZY', '2027-03-10 12:00:00+00');
INSERT INTO public.tries VALUES ('3b5c5c7b-7be8-41f1-87b7-cad9da0b2020', 'ZQlwQ8_o94DMwV9VAjxPDMa1ylQWNO5siKATtK0Muik', '2027-03-10 12:00:00+00');
INSERT INTO public.users VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', 'bilal@example.com', 'Bilal', 'beginner', 10, 140, 2, 2, '2027-03-10', 'UTC', true, false, NULL, 2, '2027-03-10 12:00:00+00');
INSERT INTO public.users VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', 'amina@example.com', 'آمنة', 'beginner', 10, 140, 2, 2, '2027-03-10', 'UTC', true, true, '2027-04-09 12:00:00+00', 2, '2027-03-10 12:00:00+00');
INSERT INTO public.verse_progress VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', 6221, 112, 1, 'weak', 1, 2, '{2}', 2, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', '2027-03-10 11:10:00+00', NULL, '2027-03-13 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('ae5fb369-e073-4ba2-8d7e-e165056b0326', 6222, 112, 2, 'learning', 2, 0, '{}', 0, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', NULL, NULL, '2027-03-17 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', 6221, 112, 1, 'weak', 1, 2, '{2}', 2, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', '2027-03-10 11:10:00+00', NULL, '2027-03-13 11:10:00+00', 2);
INSERT INTO public.verse_progress VALUES ('4cf22316-8455-4f5a-9f38-293cfeb61a1b', 6222, 112, 2, 'learning', 2, 0, '{}', 0, '2027-03-09 12:10:00+00', '2027-03-10 11:10:00+00', NULL, NULL, '2027-03-17 11:10:00+00', 2);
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
ALTER TABLE ONLY public.score_bands
    ADD CONSTRAINT score_bands_board_band_pk PRIMARY KEY (board, band);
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
