CREATE TABLE `alarm_firings` (
	`at` integer NOT NULL,
	`source` text NOT NULL,
	`reason` text NOT NULL,
	PRIMARY KEY(`at`, `source`)
);
--> statement-breakpoint
CREATE TABLE `alarm` (
	`id` integer PRIMARY KEY NOT NULL,
	`target_time` text NOT NULL,
	`window_min` integer NOT NULL,
	`weekdays` text NOT NULL,
	`haptic_only` integer NOT NULL,
	`enabled` integer NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`home_id` text NOT NULL,
	`name` text NOT NULL,
	`room` text NOT NULL,
	`service_type` text NOT NULL,
	`kind` text NOT NULL,
	`role` text NOT NULL,
	`suggested_role` text NOT NULL,
	`is_role_confirmed` integer NOT NULL,
	`reachable` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`ranges` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `night_light` (
	`device_id` text PRIMARY KEY NOT NULL,
	`off_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_observation` (
	`id` integer PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	`observed_at` integer NOT NULL,
	`stage_start_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_access` (
	`id` integer PRIMARY KEY NOT NULL,
	`watch_heart_rate_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_anchors` (
	`type` text PRIMARY KEY NOT NULL,
	`anchor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history_import` (
	`id` integer PRIMARY KEY NOT NULL,
	`earliest_start_at` integer NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`cursor_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleep_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	`source` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleep_samples_end_at` ON `sleep_samples` (`end_at`,`start_at`);--> statement-breakpoint
CREATE TABLE `biometric_samples` (
	`night_id` text NOT NULL,
	`type` text NOT NULL,
	`at` integer NOT NULL,
	`value` real NOT NULL,
	`sample_id` text NOT NULL,
	PRIMARY KEY(`night_id`, `type`, `at`),
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `biometric_samples_sample_id` ON `biometric_samples` (`sample_id`);--> statement-breakpoint
CREATE TABLE `deleted_intervals` (
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `nights` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`wake_date` text NOT NULL,
	`is_started` integer NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`session_start_at` integer,
	`session_end_at` integer,
	`start_utc_offset_min` integer NOT NULL,
	`end_utc_offset_min` integer NOT NULL,
	`in_bed_min` integer NOT NULL,
	`asleep_min` integer NOT NULL,
	`deep_min` integer NOT NULL,
	`core_min` integer NOT NULL,
	`rem_min` integer NOT NULL,
	`awake_min` integer NOT NULL,
	`efficiency` real NOT NULL,
	`goal_min` integer NOT NULL,
	`score` integer,
	`score_parts` text,
	`avg_hr` real,
	`hrv` real,
	`wrist_temp` real,
	`wrist_temp_delta` real,
	`has_stale_biometrics` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `nights_start_at` ON `nights` (`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `nights_state_wake_date` ON `nights` (`state`,`wake_date`);--> statement-breakpoint
CREATE INDEX `nights_end_at` ON `nights` (`end_at`);--> statement-breakpoint
CREATE INDEX `nights_stale_biometrics` ON `nights` (`start_at`) WHERE has_stale_biometrics = 1;--> statement-breakpoint
CREATE TABLE `stage_segments` (
	`night_id` text NOT NULL,
	`stage` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	PRIMARY KEY(`night_id`, `start_at`),
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tracking_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`night_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`automatic_end_at` integer NOT NULL,
	`end_at` integer,
	`end_reason` text,
	`entitlement` text NOT NULL,
	`is_away` integer NOT NULL,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tracking_periods_night_id` ON `tracking_periods` (`night_id`);--> statement-breakpoint
CREATE INDEX `tracking_periods_end_at` ON `tracking_periods` (`end_at`);--> statement-breakpoint
CREATE TABLE `action_log` (
	`id` text PRIMARY KEY NOT NULL,
	`night_id` text NOT NULL,
	`recipe_id` text NOT NULL,
	`recipe_name` text NOT NULL,
	`device_id` text NOT NULL,
	`device_name` text NOT NULL,
	`device_role` text NOT NULL,
	`attribute` text NOT NULL,
	`start_value` real,
	`end_value` real,
	`at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`result` text NOT NULL,
	`detail` text,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `action_log_night_id` ON `action_log` (`night_id`);--> statement-breakpoint
CREATE INDEX `action_log_at` ON `action_log` (`at`);--> statement-breakpoint
CREATE TABLE `automation_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipe_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`device_id` text NOT NULL,
	`attribute` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recipe_actions_recipe_id` ON `recipe_actions` (`recipe_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`trigger_stage` text NOT NULL,
	`enabled` integer NOT NULL,
	`transition_sec` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weekly_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`week_end` text NOT NULL,
	`created_at` integer NOT NULL,
	`night_count` integer NOT NULL,
	`goal_min` integer NOT NULL,
	`average_asleep_min` integer,
	`days` text NOT NULL,
	`highlight_date` text,
	`headline` text NOT NULL,
	`summary` text NOT NULL,
	`recommendations` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weekly_reports_week_start` ON `weekly_reports` (`week_start`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`goal_min` integer NOT NULL,
	`temp_unit` text NOT NULL,
	`entitlement` text NOT NULL,
	`entitlement_expires_at` integer,
	`entitlement_will_renew` integer,
	`is_onboarded` integer NOT NULL,
	`first_launch_at` integer NOT NULL,
	`home_id` text,
	`home_time_zone_id` text,
	`night_light_device_id` text,
	`is_hub_schedule_enabled` integer NOT NULL,
	`is_bedside_clock_hidden` integer NOT NULL,
	`is_bedtime_reminder_enabled` integer NOT NULL,
	`is_night_ready_notification_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sound_session` (
	`id` integer PRIMARY KEY NOT NULL,
	`sound` text NOT NULL,
	`volume` real NOT NULL,
	`timer_min` integer,
	`started_at` integer
);
--> statement-breakpoint
CREATE TABLE `personal_model` (
	`id` integer PRIMARY KEY NOT NULL,
	`fingerprint` text NOT NULL,
	`usable_night_count` integer NOT NULL,
	`model` text
);
--> statement-breakpoint
CREATE TABLE `stage_estimates` (
	`night_id` text NOT NULL,
	`stage` text NOT NULL,
	`stage_start_at` integer NOT NULL,
	`observed_at` integer NOT NULL,
	`evidence` text NOT NULL,
	`recent_change_count` real NOT NULL,
	PRIMARY KEY(`night_id`, `stage_start_at`),
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `watch_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`sent_at` integer NOT NULL,
	`received_at` integer NOT NULL,
	`content` text
);
--> statement-breakpoint
CREATE INDEX `watch_messages_sent_at` ON `watch_messages` (`sent_at`);--> statement-breakpoint
CREATE TABLE `watch_signals` (
	`at` integer NOT NULL,
	`type` text NOT NULL,
	`value` real NOT NULL,
	PRIMARY KEY(`at`, `type`)
);
