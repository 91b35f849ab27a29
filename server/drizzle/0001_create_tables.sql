CREATE TABLE `address_imports` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`version` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`is_demo` boolean NOT NULL,
	CONSTRAINT `address_imports_network_id` PRIMARY KEY(`network_id`)
);
--> statement-breakpoint
CREATE TABLE `streets` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`street_index` int NOT NULL,
	`name` varchar(255) NOT NULL,
	`postcode` varchar(255) NOT NULL,
	`city` varchar(255) NOT NULL,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`packed_house_numbers` mediumtext NOT NULL,
	CONSTRAINT `streets_network_id_street_index_pk` PRIMARY KEY(`network_id`,`street_index`)
);
--> statement-breakpoint
CREATE TABLE `alerts` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`departure_key` varchar(160) COLLATE utf8mb4_bin NOT NULL,
	`walk_min` int NOT NULL,
	`status` enum('scheduled','fired','cancelled','departed') NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`stop_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`stop_name` text NOT NULL,
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`line_short_name` text NOT NULL,
	`line_mode` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`line_color` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`direction` text NOT NULL,
	`scheduled_at` datetime(3) NOT NULL,
	`expected_at` datetime(3) NOT NULL,
	`delay_min` int NOT NULL,
	`track` text,
	`source` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`live_until` datetime(3),
	CONSTRAINT `alerts_id` PRIMARY KEY(`id`),
	CONSTRAINT `alerts_user_departure_unique` UNIQUE(`user_id`,`departure_key`)
);
--> statement-breakpoint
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
CREATE TABLE `badges` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`code` enum('first_report','ten_reports','fifty_thanks','seven_day_streak','monthly_winner') NOT NULL,
	`earned_at` datetime(3) NOT NULL,
	`acknowledged_at` datetime(3),
	CONSTRAINT `badges_id` PRIMARY KEY(`id`),
	CONSTRAINT `badges_user_code_unique` UNIQUE(`user_id`,`code`)
);
--> statement-breakpoint
CREATE TABLE `comments` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`report_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`parent_id` varchar(64) COLLATE utf8mb4_bin,
	`sequence_number` int NOT NULL,
	`text` varchar(280),
	`flag_count` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	`hidden_at` datetime(3),
	CONSTRAINT `comments_id` PRIMARY KEY(`id`),
	CONSTRAINT `comments_report_sequence_unique` UNIQUE(`report_id`,`sequence_number`)
);
--> statement-breakpoint
CREATE TABLE `closed_months` (
	`month` char(7) NOT NULL,
	`closed_at` datetime(3) NOT NULL,
	CONSTRAINT `closed_months_month` PRIMARY KEY(`month`)
);
--> statement-breakpoint
CREATE TABLE `monthly_winners` (
	`id` int AUTO_INCREMENT NOT NULL,
	`month` char(7) NOT NULL,
	`kind` enum('user','pack') NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`pack_name` varchar(24) COLLATE utf8mb4_unicode_520_ci,
	`crowns` int NOT NULL,
	CONSTRAINT `monthly_winners_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `prediction_candidates` (
	`prediction_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`display_index` int NOT NULL,
	`recent_score` int NOT NULL,
	`recent_win_count` int NOT NULL,
	`pool_fleez` int NOT NULL DEFAULT 0,
	`stake_count` int NOT NULL DEFAULT 0,
	`final_score` int,
	CONSTRAINT `prediction_candidates_prediction_id_line_id_pk` PRIMARY KEY(`prediction_id`,`line_id`)
);
--> statement-breakpoint
CREATE TABLE `predictions` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`date` date NOT NULL,
	`winning_line_id` varchar(64) COLLATE utf8mb4_bin,
	`settled_at` datetime(3),
	CONSTRAINT `predictions_id` PRIMARY KEY(`id`),
	CONSTRAINT `predictions_date_network_unique` UNIQUE(`date`,`network_id`)
);
--> statement-breakpoint
CREATE TABLE `shame_entries` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`month` char(7) NOT NULL,
	`rank` int NOT NULL,
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`score` int NOT NULL,
	CONSTRAINT `shame_entries_network_id_month_rank_pk` PRIMARY KEY(`network_id`,`month`,`rank`)
);
--> statement-breakpoint
CREATE TABLE `stakes` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`prediction_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`pack_id` varchar(64) COLLATE utf8mb4_bin,
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`amount` int NOT NULL,
	`payout_crowns` int,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `stakes_id` PRIMARY KEY(`id`),
	CONSTRAINT `stakes_prediction_user_unique` UNIQUE(`prediction_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `streaks` (
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`last_open_date` date NOT NULL,
	`day_count` int NOT NULL,
	CONSTRAINT `streaks_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `blocks` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`blocked_user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`is_named` boolean NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `blocks_id` PRIMARY KEY(`id`),
	CONSTRAINT `blocks_unique` UNIQUE(`user_id`,`blocked_user_id`,`is_named`)
);
--> statement-breakpoint
CREATE TABLE `flags` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`report_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`comment_id` varchar(64) COLLATE utf8mb4_bin,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`reason` enum('spam','abuse','false_information','personal_data','other') NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`reviewed_at` datetime(3),
	CONSTRAINT `flags_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `moderation_actions` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`action` enum('hide','restore','suspend','reinstate','auto_hide') NOT NULL,
	`moderator_id` varchar(64) COLLATE utf8mb4_bin,
	`author_id` varchar(64) COLLATE utf8mb4_bin,
	`report_id` varchar(64) COLLATE utf8mb4_bin,
	`comment_id` varchar(64) COLLATE utf8mb4_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `moderation_actions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`comment_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`read_at` datetime(3),
	CONSTRAINT `notifications_id` PRIMARY KEY(`id`)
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
CREATE TABLE `packs` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`name` varchar(24) COLLATE utf8mb4_unicode_520_ci NOT NULL,
	`crowns_month` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `packs_id` PRIMARY KEY(`id`),
	CONSTRAINT `packs_name_unique` UNIQUE(`name`)
);
--> statement-breakpoint
CREATE TABLE `line_air_conditioning` (
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`is_air_conditioned` boolean NOT NULL,
	CONSTRAINT `line_air_conditioning_line_id` PRIMARY KEY(`line_id`)
);
--> statement-breakpoint
CREATE TABLE `realtime_documents` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`kind` enum('trip-updates','alerts','departures','traffic-messages') NOT NULL,
	`content` mediumblob NOT NULL,
	`content_sha256` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`is_demo` boolean NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`failed_at` datetime(3),
	CONSTRAINT `realtime_documents_network_id_kind_pk` PRIMARY KEY(`network_id`,`kind`)
);
--> statement-breakpoint
CREATE TABLE `report_lines` (
	`report_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`line_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	CONSTRAINT `report_lines_report_id_line_id_pk` PRIMARY KEY(`report_id`,`line_id`)
);
--> statement-breakpoint
CREATE TABLE `report_versions` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`version` bigint NOT NULL,
	CONSTRAINT `report_versions_network_id` PRIMARY KEY(`network_id`)
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`type` enum('delay','incident','crowding','works','anomaly','lost_item') NOT NULL,
	`stop_id` varchar(64) COLLATE utf8mb4_bin,
	`stop_name` text,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`is_at_stop` boolean NOT NULL,
	`is_position_rounded` boolean NOT NULL DEFAULT false,
	`note` varchar(280),
	`thank_count` int NOT NULL DEFAULT 0,
	`comment_count` int NOT NULL DEFAULT 0,
	`flag_count` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	`received_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`resolved_at` datetime(3),
	`hidden_at` datetime(3),
	`deleted_at` datetime(3),
	`version` bigint NOT NULL,
	CONSTRAINT `reports_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `resolution_votes` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`report_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`is_by_author` boolean NOT NULL,
	`thank_count` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `resolution_votes_id` PRIMARY KEY(`id`),
	CONSTRAINT `resolution_votes_report_user_unique` UNIQUE(`report_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `thanks` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`report_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`user_id` varchar(64) COLLATE utf8mb4_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `thanks_id` PRIMARY KEY(`id`),
	CONSTRAINT `thanks_report_user_unique` UNIQUE(`report_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `timetable_chunks` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`chunk_index` int NOT NULL,
	`content` mediumblob NOT NULL,
	CONSTRAINT `timetable_chunks_network_id_chunk_index_pk` PRIMARY KEY(`network_id`,`chunk_index`)
);
--> statement-breakpoint
CREATE TABLE `timetables` (
	`network_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`version` varchar(64) COLLATE utf8mb4_bin NOT NULL,
	`format_version` int NOT NULL,
	`imported_at` datetime(3) NOT NULL,
	CONSTRAINT `timetables_network_id` PRIMARY KEY(`network_id`)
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
ALTER TABLE `alerts` ADD CONSTRAINT `alerts_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `badges` ADD CONSTRAINT `badges_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `comments` ADD CONSTRAINT `comments_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `comments` ADD CONSTRAINT `comments_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `monthly_winners` ADD CONSTRAINT `monthly_winners_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `prediction_candidates` ADD CONSTRAINT `prediction_candidates_prediction_id_predictions_id_fk` FOREIGN KEY (`prediction_id`) REFERENCES `predictions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `stakes` ADD CONSTRAINT `stakes_prediction_id_predictions_id_fk` FOREIGN KEY (`prediction_id`) REFERENCES `predictions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `stakes` ADD CONSTRAINT `stakes_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `stakes` ADD CONSTRAINT `stakes_pack_id_packs_id_fk` FOREIGN KEY (`pack_id`) REFERENCES `packs`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `streaks` ADD CONSTRAINT `streaks_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_blocked_user_id_users_id_fk` FOREIGN KEY (`blocked_user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `flags` ADD CONSTRAINT `flags_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `flags` ADD CONSTRAINT `flags_comment_id_comments_id_fk` FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `flags` ADD CONSTRAINT `flags_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_moderator_id_users_id_fk` FOREIGN KEY (`moderator_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_author_id_users_id_fk` FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notifications` ADD CONSTRAINT `notifications_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notifications` ADD CONSTRAINT `notifications_comment_id_comments_id_fk` FOREIGN KEY (`comment_id`) REFERENCES `comments`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `report_lines` ADD CONSTRAINT `report_lines_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reports` ADD CONSTRAINT `reports_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `resolution_votes` ADD CONSTRAINT `resolution_votes_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `resolution_votes` ADD CONSTRAINT `resolution_votes_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `thanks` ADD CONSTRAINT `thanks_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `thanks` ADD CONSTRAINT `thanks_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `users` ADD CONSTRAINT `users_pack_id_packs_id_fk` FOREIGN KEY (`pack_id`) REFERENCES `packs`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `alerts_expected_at` ON `alerts` (`expected_at`);--> statement-breakpoint
CREATE INDEX `sessions_last_used` ON `sessions` (`last_used_at`);--> statement-breakpoint
CREATE INDEX `monthly_winners_month` ON `monthly_winners` (`month`);--> statement-breakpoint
CREATE INDEX `predictions_settled_at` ON `predictions` (`settled_at`);--> statement-breakpoint
CREATE INDEX `stakes_user` ON `stakes` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `flags_reviewed_at` ON `flags` (`reviewed_at`);--> statement-breakpoint
CREATE INDEX `notifications_user` ON `notifications` (`user_id`,`id`);--> statement-breakpoint
CREATE INDEX `packs_crowns_month` ON `packs` (`crowns_month`);--> statement-breakpoint
CREATE INDEX `reports_user_received` ON `reports` (`user_id`,`received_at`);--> statement-breakpoint
CREATE INDEX `reports_network_version` ON `reports` (`network_id`,`version`);--> statement-breakpoint
CREATE INDEX `reports_network_expiry` ON `reports` (`network_id`,`expires_at`);--> statement-breakpoint
CREATE INDEX `reports_network_received` ON `reports` (`network_id`,`received_at`);--> statement-breakpoint
CREATE INDEX `reports_rounding` ON `reports` (`is_position_rounded`,`expires_at`);--> statement-breakpoint
CREATE INDEX `reports_deleted` ON `reports` (`deleted_at`);--> statement-breakpoint
CREATE INDEX `users_pack` ON `users` (`pack_id`);--> statement-breakpoint
CREATE INDEX `users_crowns_month` ON `users` (`crowns_month`);