CREATE TABLE `sessions` (
	`token_hash` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`last_used_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email_hash` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`sequence_number` int NOT NULL,
	`salt` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`code_hash` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`attempt_count` int NOT NULL DEFAULT 0,
	`is_used` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email_hash_sequence_number_pk` PRIMARY KEY(`email_hash`,`sequence_number`)
);
--> statement-breakpoint
CREATE TABLE `job_runs` (
	`name` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`last_succeeded_at` datetime(3) NOT NULL,
	CONSTRAINT `job_runs_name` PRIMARY KEY(`name`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`email` varchar(254) COLLATE utf8mb4_bin NOT NULL,
	`display_name` varchar(20) COLLATE utf8mb4_unicode_520_ci NOT NULL,
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`mascot_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`role` enum('user','moderator') NOT NULL DEFAULT 'user',
	`is_premium` boolean NOT NULL DEFAULT false,
	`fleez_balance` int NOT NULL,
	`crowns_month` int NOT NULL DEFAULT 0,
	`crowns_total` int NOT NULL DEFAULT 0,
	`pack_id` varchar(64) COLLATE utf8mb4_bin,
	`terms_accepted_at` datetime(3),
	`suspended_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`),
	CONSTRAINT `users_display_name_unique` UNIQUE(`display_name`)
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `sessions_last_used` ON `sessions` (`last_used_at`);--> statement-breakpoint
CREATE INDEX `users_pack` ON `users` (`pack_id`);