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
CREATE TABLE `health_observation` (
	`id` integer PRIMARY KEY NOT NULL,
	`stage` text NOT NULL,
	`observed_at` integer NOT NULL,
	`stage_start_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`goal_min` integer NOT NULL,
	`temp_unit` text NOT NULL,
	`entitlement` text NOT NULL,
	`entitlement_expires_at` integer,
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
