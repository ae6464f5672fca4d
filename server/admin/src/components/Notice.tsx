import { Group, Text } from '@mantine/core';
import type { AriaRole } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle } from 'react-icons/io5';
import { getErrorMessage } from '../api/errors.ts';
import { getColor, type Tone } from '../design/colors.ts';

interface NoticeProps {
  icon: IconType;
  tone: Tone;
  title: string;
  subtitle?: string;
  role?: AriaRole;
}

export function Notice({ icon: Icon, tone, title, subtitle, role }: NoticeProps) {
  return (
    <Group role={role} p="sm" gap="sm" wrap="nowrap" bdrs="md" bg={getColor(`${tone}-surface`)}>
      <Icon aria-hidden size={20} color={getColor(`${tone}-text`)} style={{ flex: 'none' }} />
      <div>
        <Text fw={700}>{title}</Text>
        {subtitle && (
          <Text size="sm" c="dimmed">
            {subtitle}
          </Text>
        )}
      </div>
    </Group>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice role="alert" icon={IoAlertCircle} tone="danger" title={getErrorMessage(error)} /> : null;
}
