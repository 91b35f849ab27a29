-- Tables inherit the database's character set, and a server default of utf8mb3 or latin1 rejects emoji.
ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
